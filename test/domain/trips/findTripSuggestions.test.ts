import { MINUTE_MS } from '../../../common/units';
import { findTripSuggestions } from '../../../src/domain/trips/findTripSuggestions';
import type {
  DriveEntry,
  HistoryEntry,
} from '../../../src/shared/types/history';
import { createDriveEntry, createTripEntry } from '../../support/testEntries';

/** Returns a 10-minute drive. */
function createDrive(
  id: string,
  startMinute: number,
  overrides: Partial<DriveEntry> = {},
) {
  return createDriveEntry({
    id,
    startedAtMs: startMinute * MINUTE_MS,
    durationS: 600,
    ...overrides,
  });
}

function listSuggestedIds(
  entries: HistoryEntry[],
  hasOlderEntries = false,
): string[][] {
  return [...findTripSuggestions(entries, hasOlderEntries).values()].map(
    drives => drives.map(drive => drive.id),
  );
}

it.each([
  [30, [['a', 'b']]],
  [30.1, []],
])('after a break of %d minutes suggests %j', (breakMinutes, expectedIds) => {
  expect(
    listSuggestedIds([
      createDrive('b', 10 + breakMinutes),
      createDrive('a', 0),
    ]),
  ).toEqual(expectedIds);
});

it('makes one suggestion for a whole run, at its newest entry', () => {
  const entries = [
    createDrive('c', 40),
    createDrive('b', 20),
    createDrive('a', 0),
  ];

  expect([...findTripSuggestions(entries, false).keys()]).toEqual(['c']);
});

it('ends a run at a dismissed break', () => {
  const entries = [
    createDrive('c', 40),
    createDrive('b', 20, { isTripSuggestionDismissed: true }),
    createDrive('a', 0),
  ];

  expect(listSuggestedIds(entries)).toEqual([['b', 'c']]);
});

it.each([{ needsConfirmation: true }, { status: 'finalizing' } as const])(
  'skips a drive with %j',
  overrides => {
    const entries = [
      createDrive('c', 30),
      createDrive('b', 15, overrides),
      createDrive('a', 0),
    ];

    expect(listSuggestedIds(entries)).toEqual([['a', 'c']]);
  },
);

describe('with a trip', () => {
  const trip = createTripEntry(createDrive('a', 0), createDrive('b', 200));

  it('suggests adding the drive that follows its last', () => {
    expect(listSuggestedIds([createDrive('c', 220), trip])).toEqual([
      ['a', 'b', 'c'],
    ]);
  });

  it('suggests nothing for the trip alone', () => {
    expect(listSuggestedIds([trip])).toEqual([]);
  });
});

it('waits for the next page if a run may continue there', () => {
  expect(
    listSuggestedIds([createDrive('b', 20), createDrive('a', 0)], true),
  ).toEqual([]);
});
