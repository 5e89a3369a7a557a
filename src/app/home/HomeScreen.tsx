import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  buildDriveListItems,
  DayHeader,
  DriveListStatus,
  DriveRow,
  useDrivePages,
  type DriveListItem,
} from '../../features/drives';
import { StartRecordingButton } from '../../features/recording';
import { SeasonRecapPrompt } from '../../features/trophies';
import { EdgeFade } from '../../shared/components/EdgeFade';
import { ListCell } from '../../shared/components/ListCell';
import { colors, sizes, spacing } from '../../shared/constants/theme';
import { useBottomPadding } from '../../shared/hooks/useBottomPadding';
import { HomeHeader } from './HomeHeader';

function renderItem({ item }: { item: DriveListItem }) {
  return item.type === 'day' ? (
    <DayHeader day={item.day} distanceM={item.distanceM} />
  ) : (
    <DriveRow drive={item.drive} />
  );
}

export function HomeScreen() {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const drivePages = useDrivePages();
  const items = useMemo(
    () =>
      buildDriveListItems(
        drivePages.data?.pages.flatMap(page => page.drives) ?? [],
      ),
    [drivePages.data],
  );
  const buttonAreaHeight = bottomPadding + sizes.button + spacing.lg;

  return (
    <View style={styles.screen}>
      <FlashList
        data={items}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        onEndReached={() => drivePages.fetchNextPage({ cancelRefetch: false })}
        // The default would scroll the header away when a new drive is inserted above the rows.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={HomeHeader}
        ListFooterComponent={
          <DriveListStatus
            status={drivePages.status}
            isEmpty={items.length === 0}
            onRetry={drivePages.refetch}
          />
        }
        ListFooterComponentStyle={styles.fill}
        contentContainerStyle={[
          styles.fill,
          { paddingBottom: buttonAreaHeight },
        ]}
        showsVerticalScrollIndicator={false}
      />
      <EdgeFade edge="top" height={insets.top * 1.3} middleOpacity={0.95} />
      <EdgeFade edge="bottom" height={buttonAreaHeight} />
      <View style={[styles.buttonArea, { bottom: bottomPadding }]}>
        <StartRecordingButton />
      </View>
      <SeasonRecapPrompt />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flexGrow: 1 },
  buttonArea: { position: 'absolute', alignSelf: 'center' },
});
