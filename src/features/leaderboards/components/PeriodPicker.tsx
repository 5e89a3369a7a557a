import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getPeriodDays,
  getSeasonBounds,
  getSeasonId,
  PERIODS,
  type Period,
} from '../../../../common/seasons';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Icon } from '../../../shared/components/Icon';
import { RadioRow } from '../../../shared/components/RadioRow';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import { getToday } from '../../../shared/utils/localDay';

interface PeriodPickerProps {
  value: Period;
  onChange(period: Period): void;
}

function PeriodOptions({ value, onChange }: PeriodPickerProps) {
  const { t } = useTranslation('leaderboards');
  const { clock } = useServices();
  const { formatDate, formatDay, formatTime } = useFormatters();

  function describePeriod(period: Period): string {
    if (period === 'season') {
      const { endsAtMs } = getSeasonBounds(getSeasonId(clock.getTimeMs()));
      return t('seasonEnd', {
        date: formatDate(endsAtMs, 'short'),
        time: formatTime(endsAtMs),
      });
    }
    const { firstDay, lastDay } = getPeriodDays(period, getToday(clock));
    return period === 'today'
      ? formatDay(firstDay)
      : `${formatDay(firstDay, 'short')} – ${formatDay(lastDay, 'short')}`;
  }

  return (
    <View role="radiogroup" aria-label={t('period')}>
      {PERIODS.map(period => (
        <RadioRow
          key={period}
          title={t(`periods.${period}.long`)}
          subtitle={describePeriod(period)}
          isSelected={period === value}
          onPress={() => onChange(period)}
        />
      ))}
    </View>
  );
}

/** Shows the selected period, and opens the options in a sheet. */
export function PeriodPicker({ value, onChange }: PeriodPickerProps) {
  const { t } = useTranslation('leaderboards');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(`periods.${value}.long`);

  function selectPeriod(period: Period) {
    setIsSheetVisible(false);
    onChange(period);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('period')}, ${label}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Text variant="control" color="accent" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Icon name="chevron-down" color="accent" />
      </Touchable>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('period')}
        onClose={() => setIsSheetVisible(false)}
      >
        <PeriodOptions value={value} onChange={selectPeriod} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
