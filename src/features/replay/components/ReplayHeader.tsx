import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import {
  applyOpacity,
  colors,
  sizes,
  spacing,
} from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import type { Drive } from '../../../shared/types/drive';
import { getDriveTitle } from '../../drives/utils/getDriveTitle';
import { FALLBACK_ICONS } from '../../maps/components/MapFallbackNotice';
import type { MapFallbackReason } from '../../maps/hooks/useMapFallback';

interface ReplayHeaderProps {
  drive: Drive;
  fallbackReason: MapFallbackReason | null;
  onRetry(): void;
}

/** Keeps the status bar and the title legible over a bright sky. */
const SCRIM_COLORS = [0.85, 0.6, 0].map(opacity =>
  applyOpacity(colors.background, opacity),
);
const SCRIM_LOCATIONS = [0, 0.65, 1];

export function ReplayHeader({
  drive,
  fallbackReason,
  onRetry,
}: ReplayHeaderProps) {
  const { t } = useTranslation(['replay', 'common']);
  const { GradientView } = useServices();
  const { formatDay } = useFormatters();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <>
      <GradientView
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={styles.scrim}
      />
      <ScreenHeader
        content={
          <>
            <Text role="heading" variant="heading" {...textProps}>
              {getDriveTitle(drive)}
            </Text>
            <Text variant="caption" color="textSecondary" {...textProps}>
              {[drive.startPlace, formatDay(drive.day)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </>
        }
      />
      {fallbackReason && (
        <Notice
          icon={FALLBACK_ICONS[fallbackReason]}
          color="textSecondary"
          message={t(`fallback.${fallbackReason}`)}
          action={
            fallbackReason === 'load_timeout'
              ? { label: t('common:retry'), onPress: onRetry }
              : undefined
          }
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -spacing.xl,
    left: 0,
  },
  notice: { marginHorizontal: sizes.screenMargin },
});
