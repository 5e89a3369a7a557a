import { HOUR_MS, SECOND_MS } from '../../../../common/units';
import type { Formatters } from '../../../shared/hooks/useFormatters';
import type {
  DriveTotals,
  RecordField,
} from '../../../shared/types/periodStatistics';

interface FormattedTotal {
  value: string;
  unit?: string;
  /** `value` and `unit` together. */
  text: string;
}

const MAX_HOURS_WITH_MINUTES = 100;

function formatTotalDuration(
  durationS: number,
  { formatDuration, formatNumber }: Formatters,
): FormattedTotal {
  const hours = (durationS * SECOND_MS) / HOUR_MS;
  const value = formatNumber(hours);
  return hours < MAX_HOURS_WITH_MINUTES
    ? formatDuration(durationS)
    : { value, unit: 'h', text: `${value}\u00A0h` };
}

/** Formats a total, a change in one, or a record. */
export function formatTotal(
  field: keyof DriveTotals | RecordField,
  value: number,
  formatters: Formatters,
): FormattedTotal {
  switch (field) {
    case 'distanceM':
      return formatters.formatDistance(value);
    case 'durationS':
      return formatTotalDuration(value, formatters);
    case 'elevGainM':
    case 'maxAltM':
      return formatters.formatAltitude(value);
    default: {
      const text = formatters.formatNumber(value);
      return { value: text, text };
    }
  }
}
