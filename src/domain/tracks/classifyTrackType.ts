import { createSearchKey } from '../../../common/text';

export type TrackTransport = 'car' | 'other' | 'unknown';

// GPX defines no values for `type`. Each pattern matches the start of a word, in English or Spanish.
const CAR_PATTERN =
  /\b(driv|car\b|auto(mo|\b)|motor ?(cycl|bik)|moto\b|truck|4x4|coche|conduc)/;
const OTHER_PATTERN =
  /\b(walk|hik|trek|run|jog|cycl|e?bik|bicycl|mtb|ride\b|ski|snowb|skat|swim|row|kayak|paddl|sail|boat|ferry|train\b|tram|bus\b|fly|flight|camin(a|o)|sender|corr|carrera|cicli|bici|tren\b)/;

/** Classifies the `type` of a track, such as `driving`, `mountain_biking` or `TrailRun`. */
export function classifyTrackType(type: string): TrackTransport {
  const words = createSearchKey(type.replace(/([a-z])([A-Z])|_/g, '$1 $2'));
  if (CAR_PATTERN.test(words)) {
    return 'car';
  }
  return OTHER_PATTERN.test(words) ? 'other' : 'unknown';
}
