import type { CityRanking, SeasonSummary } from '../../../common/api';
import {
  formatChanges,
  formatOrdinal,
  formatStanding,
} from '../../../src/features/territory/utils/seasonText';
import { initializeI18n } from '../../../src/i18n';
import { RELEASED_SEASON_SUMMARY } from '../../support/seasonStrip';

const CITY = { id: '1', name: 'Salto', regionCode: null, countryCode: 'UY' };
const BRUNO = { userId: 'bruno', displayName: 'Bruno', car: null };

function createRanking(rival: CityRanking['rival']) {
  return { cityRanking: { city: CITY, rank: 1, rival } };
}

beforeAll(() => initializeI18n('en'));

it('formats ranks as ordinals', () => {
  expect([1, 2, 3, 11, 22, 1203].map(formatOrdinal)).toEqual([
    '1st',
    '2nd',
    '3rd',
    '11th',
    '22nd',
    '1,203rd',
  ]);
});

it.each<[string, Partial<SeasonSummary>]>([
  ['1 cell behind Bruno', createRanking({ ...BRUNO, cellCount: 11 })],
  ['4 cells ahead of Bruno', createRanking({ ...BRUNO, cellCount: 6 })],
  ['Tied with Bruno', createRanking({ ...BRUNO, cellCount: 10 })],
  [
    '2 cells behind a hidden driver',
    createRanking({ ...BRUNO, cellCount: 12, isHidden: true }),
  ],
  ['No rivals here yet', createRanking(null)],
  ['Add your city to get a rank', { cityRanking: null }],
  ['Drive to claim your first cells', { cellCount: 0 }],
  [
    'Drive to take your cells back',
    { cellCount: 0, lostCells: { cellCount: 1, cellIds: ['a'] } },
  ],
])('formats the standing "%s"', (expected, overrides) => {
  expect(formatStanding({ ...RELEASED_SEASON_SUMMARY, ...overrides })).toBe(
    expected,
  );
});

it.each([
  ['You lost 1 cell', 1, 0, null],
  ['You lost 75 cells, won 80', 75, 80, null],
  ['You won 12 cells · 3rd → 1st', 0, 12, 1],
  ['You moved up · 3rd → 2nd', 0, 0, 2],
  ['You were overtaken · 3rd → 4th', 0, 0, 4],
])(
  'formats the changes "%s"',
  (expected, lostCellCount, wonCellCount, rank) => {
    const text = formatChanges({
      lostCellCount,
      lostCellIds: [],
      wonCellCount,
      rankChange: rank ? { previousRank: 3, rank } : null,
    });

    expect(text?.replaceAll('\u00A0', ' ')).toBe(expected);
  },
);
