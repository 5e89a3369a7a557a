import type { TrophyKind } from '../../../common/api';
import { findMissingTrophyReason } from '../../../src/features/trophies/utils/findMissingTrophyReason';

it.each<[number | null, number | null, TrophyKind[], string | null]>([
  [1, 1, [], 'hidden'],
  [3, 9, [], 'hidden'],
  [4, 4, [], null],
  [1, 1, ['city_top_area'], null],
  [3, 9, ['city_top3_area'], null],
  [null, 1, [], 'noCityDrive'],
  [null, 1, ['most_cells_season'], 'noCityDrive'],
  [null, 40, [], 'noCityDrive'],
  [null, null, [], null],
])(
  'explains cityRank %s and worldRank %s with the trophies %j as %s',
  (cityRank, worldRank, kinds, expectedReason) => {
    const trophies = kinds.map(kind => ({
      id: kind,
      kind,
      seasonId: '2027-01',
      city: null,
      awardedAt: '2027-02-01T00:00:00Z',
    }));

    expect(findMissingTrophyReason({ cityRank, worldRank, trophies })).toBe(
      expectedReason,
    );
  },
);
