import { StyleSheet, type ViewProps } from 'react-native';
import { applyOpacity, colors, type ColorName } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { Card } from './Card';

interface TintedCardProps extends ViewProps {
  color: ColorName;
}

/** A card whose top edge is tinted with `color`. */
export function TintedCard({
  color,
  style,
  children,
  ...viewProps
}: TintedCardProps) {
  const { GradientView } = useServices();
  return (
    <Card {...viewProps} style={[styles.card, style]}>
      <GradientView
        colors={[0.16, 0].map(opacity => applyOpacity(colors[color], opacity))}
        locations={[0, 0.7]}
        style={styles.gradient}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
