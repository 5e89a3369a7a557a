import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Text } from '../../../shared/components/Text';
import { colors, radii, sizes } from '../../../shared/constants/theme';
import type { TerritoryTab } from '../hooks/useTerritoryMap';

interface TerritoryHeaderProps {
  /** If false, a title replaces the tabs. */
  hasSeason: boolean;
  tab: TerritoryTab;
  onTabChange(tab: TerritoryTab): void;
}

const TABS: TerritoryTab[] = ['season', 'allTime'];

export function TerritoryHeader({
  hasSeason,
  tab,
  onTabChange,
}: TerritoryHeaderProps) {
  const { t } = useTranslation('territory');
  if (!hasSeason) {
    return (
      <ScreenHeader
        isFloating
        content={
          <Card style={styles.titleBar}>
            <Text
              role="heading"
              variant="row"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t('allTime.title')}
            </Text>
          </Card>
        }
      />
    );
  }
  return (
    <ScreenHeader
      isFloating
      content={
        <SegmentedControl
          accessibilityLabel={t('title')}
          options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={onTabChange}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  titleBar: {
    alignSelf: 'flex-start',
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 0,
    borderRadius: radii.full,
    borderColor: colors.border,
  },
});
