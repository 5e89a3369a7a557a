import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { MIN_HYSTERESIS_M } from '../../../domain/statistics/elevation/computeGainAndLoss';
import { GRADE_WINDOW_M } from '../../../domain/statistics/elevation/computeGrades';
import { BRAKE_DECELERATION_MPS2 } from '../../../domain/statistics/motion/detectMotionBrakes';
import { MIN_TURN_SPEED_MPS } from '../../../domain/statistics/turns/computeHeadingSeries';
import { Text } from '../../../shared/components/Text';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import {
  type CountingRuleName,
  DIAGRAM_SIZE,
  RULE_DIAGRAMS,
} from '../utils/countingRules';

interface CountingRuleRowProps {
  ruleName: CountingRuleName;
}

export function CountingRuleRow({ ruleName }: CountingRuleRowProps) {
  const { t } = useTranslation('countingRules');
  const { formatAltitude, formatSpeed } = useFormatters();
  const { countedPath, ignoredPath } = RULE_DIAGRAMS[ruleName];
  const thresholds = {
    hillHeight: formatAltitude(MIN_HYSTERESIS_M).text,
    gradeDistance: formatAltitude(GRADE_WINDOW_M).text,
    turnSpeed: formatSpeed(MIN_TURN_SPEED_MPS).text,
    brakeSpeedLoss: formatSpeed(BRAKE_DECELERATION_MPS2).text,
  };

  return (
    <View accessible style={styles.row}>
      <View aria-hidden style={styles.diagram}>
        <Svg width={DIAGRAM_SIZE} height={DIAGRAM_SIZE}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={ignoredPath} stroke={colors.textMuted} strokeWidth={2} />
            <Path
              d={countedPath}
              stroke={colors.accent}
              strokeOpacity={0.18}
              strokeWidth={9}
            />
            <Path d={countedPath} stroke={colors.accent} strokeWidth={3.5} />
          </G>
        </Svg>
      </View>
      <View style={styles.text}>
        <Text variant="row">{t(`rules.${ruleName}.title`)}</Text>
        <Text variant="captionStrong" color="accent">
          {t(`rules.${ruleName}.threshold`, thresholds)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`rules.${ruleName}.description`, thresholds)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  diagram: {
    marginTop: spacing.xs,
    backgroundColor: colors.background,
    borderRadius: radii.input,
  },
  text: { flex: 1, gap: 2 },
});
