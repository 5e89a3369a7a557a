import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '../shared/types/device';

export function LinearGradientView(props: GradientViewProps) {
  return <LinearGradient {...props} />;
}
