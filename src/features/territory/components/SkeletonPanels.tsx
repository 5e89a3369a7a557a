import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii, spacing } from '../../../shared/constants/theme';
import { MapPanel } from './MapPanel';
import { PANEL_BADGE_SIZE } from './PanelHeading';

const FOOTER = <SkeletonBlock width="60%" height={14} />;

export function TotalsSkeletonPanel() {
  return (
    <MapPanel footer={FOOTER}>
      <Skeleton style={styles.row}>
        {[0, 1, 2].map(index => (
          <View key={index} style={styles.column}>
            <SkeletonBlock width="75%" height={32} />
            <SkeletonBlock width="55%" height={12} />
          </View>
        ))}
      </Skeleton>
    </MapPanel>
  );
}

export function CellSkeletonPanel() {
  return (
    <MapPanel footer={FOOTER}>
      <Skeleton style={styles.row}>
        <SkeletonBlock
          width={PANEL_BADGE_SIZE}
          height={PANEL_BADGE_SIZE}
          borderRadius={radii.full}
        />
        <View style={styles.column}>
          <SkeletonBlock width="25%" height={12} />
          <SkeletonBlock width="50%" height={18} />
        </View>
      </Skeleton>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1, gap: spacing.sm },
});
