import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyDriveList } from '../../features/drives';
import { HistoryList, useHistoryItems } from '../../features/history';
import {
  DriveNotificationListener,
  StartRecordingButton,
} from '../../features/recording';
import { SeasonRolloverListener } from '../../features/territory';
import { ExportReminder } from '../../features/transfer';
import { SeasonRecapPrompt } from '../../features/trophies';
import { EdgeFade } from '../../shared/components/EdgeFade';
import { colors, sizes, spacing } from '../../shared/constants/theme';
import { useBottomPadding } from '../../shared/hooks/useBottomPadding';
import { HomeHeader } from './HomeHeader';

/** Is opaque behind the status bar's text, and fades out below it. */
function StatusBarBackground() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.statusBar, { paddingTop: 0.8 * insets.top }]}>
      <View>
        <EdgeFade edge="top" height={0.5 * insets.top} />
      </View>
    </View>
  );
}

export function HomeScreen() {
  const bottomPadding = useBottomPadding();
  const query = useHistoryItems();
  const buttonAreaHeight = bottomPadding + sizes.button + spacing.lg;

  return (
    <View style={styles.screen}>
      <HistoryList
        query={query}
        items={query.data}
        ListHeaderComponent={HomeHeader}
        NoticeComponent={ExportReminder}
        emptyState={<EmptyDriveList />}
        paddingBottom={buttonAreaHeight}
      />
      <StatusBarBackground />
      <EdgeFade
        edge="bottom"
        height={buttonAreaHeight + spacing.sm}
        middleOpacity={0.9}
      />
      <View style={[styles.buttonArea, { bottom: bottomPadding }]}>
        <StartRecordingButton />
      </View>
      <SeasonRecapPrompt />
      {/* This screen is the root of the stack, so these run under every other screen too. */}
      <DriveNotificationListener />
      <SeasonRolloverListener />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  buttonArea: { position: 'absolute', alignSelf: 'center' },
});
