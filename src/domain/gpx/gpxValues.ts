/** ISO 8601 as apps write it: `T` or a space, any fraction, and an optional zone. */
const TIME_PATTERN =
  /^(\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01]))[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Accepts a decimal comma. Returns null unless `text` is a finite number. */
export function parseDecimal(text: string | undefined): number | null {
  if (!text?.trim()) {
    return null;
  }
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** GPX defines a time without a zone as UTC. Returns null unless `text` is a valid time. */
export function parseTimestampMs(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, date, time, fraction = '', hours = '+00', minutes = '00'] = match;
  // This is the only form that every JavaScript engine parses alike.
  const timestampMs = Date.parse(
    `${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}${hours}:${minutes}`,
  );
  return Number.isNaN(timestampMs) ? null : timestampMs;
}

/** Returns null for UTC in any spelling, which apps write regardless of the local zone. */
export function parseUtcOffsetMinutes(text: string): number | null {
  const [hours = '+00', minutes = '00'] =
    TIME_PATTERN.exec(text)?.slice(4) ?? [];
  const sign = hours.startsWith('-') ? -1 : 1;
  return Number(hours) * 60 + sign * Number(minutes) || null;
}
