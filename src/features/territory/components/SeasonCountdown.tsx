import { Text } from '../../../shared/components/Text';
import { formatRemainingTime } from '../../../shared/game/formatRemainingTime';
import { useSeasonCountdown } from '../../../shared/game/useSeasonCountdown';
import { MAX_PANEL_FONT_SCALE } from './PanelCaption';

export function SeasonCountdown({ endsAt }: { endsAt: string }) {
  const remainingMs = useSeasonCountdown(endsAt);
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
    >
      {formatRemainingTime(remainingMs)}
    </Text>
  );
}
