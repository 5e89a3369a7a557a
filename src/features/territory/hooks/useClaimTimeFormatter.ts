import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import { getLocalDay } from '../../../shared/utils/localDay';

/** Returns a function that formats the day and the time of a claim in the phone's time zone. */
export function useClaimTimeFormatter() {
  const { clock } = useServices();
  const { formatRelativeDay, formatTime } = useFormatters();
  return (timestampMs: number) => ({
    day: formatRelativeDay(
      getLocalDay(timestampMs, clock.getUtcOffsetMinutes(timestampMs)),
      'short',
    ),
    time: formatTime(timestampMs),
  });
}
