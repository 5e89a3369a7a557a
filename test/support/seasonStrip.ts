import { screen, waitFor } from '@testing-library/react-native';
import type { SeasonSummary } from '../../common/api';

/** Has only the fields of release 1.0.1. */
export const RELEASED_SEASON_SUMMARY: SeasonSummary = {
  seasonId: '2027-01',
  startsAt: '2027-01-01T00:00:00.000Z',
  endsAt: '2027-02-01T00:00:00.000Z',
  cellCount: 10,
  areaM2: 1_050_000,
};

/** Waits until the home screen's season strip contains `text`, and returns the strip. */
export function waitForStripText(text: string) {
  return waitFor(() => {
    const strip = screen.getByTestId('season-strip');
    expect(strip).toHaveTextContent(text, { exact: false });
    return strip;
  });
}
