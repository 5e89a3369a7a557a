import { Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { buildGridRings, type GridOptions } from '../../utils/buildGridRings';

export function HexGrid(props: GridOptions) {
  return buildGridRings(props).map(({ path, opacity }, index) => (
    <Path key={index} d={path} stroke={colors.accent} strokeOpacity={opacity} />
  ));
}
