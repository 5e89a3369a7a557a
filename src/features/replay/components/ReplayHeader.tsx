import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '../../../shared/components/EdgeFade';
import { IconButton } from '../../../shared/components/IconButton';
import { Notice } from '../../../shared/components/Notice';
import {
  SCREEN_HEADER_HEIGHT,
  ScreenHeader,
} from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { sizes } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { FALLBACK_ICONS } from '../../../shared/map/components/MapFallbackNotice';
import type { MapFallbackReason } from '../../../shared/map/hooks/useMapFallback';
import type { HistoryEntry } from '../../../shared/types/history';
import { formatEntryDays, getEntryTitle } from '../../drives';

interface ReplayHeaderProps {
  entry: HistoryEntry;
  fallbackReason: MapFallbackReason | null;
  onRetry(): void;
}

/** The fade keeps the title legible over a bright sky, and ends this far below it. */
const FADE_EXTENSION = 40;

export function ReplayHeader({
  entry,
  fallbackReason,
  onRetry,
}: ReplayHeaderProps) {
  const { t } = useTranslation('replay');
  const insets = useSafeAreaInsets();
  const days = formatEntryDays(entry, useFormatters());
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <>
      <EdgeFade
        edge="top"
        height={insets.top + SCREEN_HEADER_HEIGHT + FADE_EXTENSION}
        middleOpacity={0.95}
      />
      <ScreenHeader
        action={
          fallbackReason === 'load_timeout' && (
            <IconButton
              icon="refresh"
              accessibilityLabel={t('retryMap')}
              onPress={onRetry}
            />
          )
        }
        content={
          <>
            <Text role="heading" variant="heading" {...textProps}>
              {getEntryTitle(entry)}
            </Text>
            <Text variant="caption" color="textSecondary" {...textProps}>
              {[entry.startPlace, days].filter(Boolean).join(' · ')}
            </Text>
          </>
        }
      />
      {fallbackReason && (
        <Notice
          icon={FALLBACK_ICONS[fallbackReason]}
          color="textSecondary"
          message={t(`fallback.${fallbackReason}`)}

          maxFontSizeMultiplier={1.3}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.screenMargin },
});
