import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Period } from '../../../shared/types/periodStatistics';
import { formatPeriodTitle } from '../utils/periodLabels';

/** A missing callback disables its button. */
interface PeriodStepperProps {
  period: Period;
  onPrevious?(): void;
  onNext?(): void;
}

const STEP_ICONS = { previous: 'chevron-left', next: 'chevron-right' } as const;

export function PeriodStepper({
  period,
  onPrevious,
  onNext,
}: PeriodStepperProps) {
  const { t } = useTranslation('statistics');
  const title = formatPeriodTitle(period, useFormatters());
  useAnnouncement(title);

  function renderButton(
    direction: keyof typeof STEP_ICONS,
    onPress?: () => void,
  ) {
    return (
      period.unit !== 'allTime' && (
        <Touchable
          aria-label={t(`period.${direction}.${period.unit}`)}
          isRepeatable
          disabled={!onPress}
          onPress={() => onPress?.()}
          style={styles.button}
        >
          <Icon
            name={STEP_ICONS[direction]}
            size={28}
            color={onPress ? 'accent' : 'border'}
          />
        </Touchable>
      )
    );
  }

  return (
    <View style={styles.row}>
      {renderButton('previous', onPrevious)}
      <Text
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {renderButton('next', onNext)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
