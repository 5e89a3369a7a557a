import { FakeClock } from '../../../dev/fakes/FakeClock';
import { buildCardContent } from '../../../src/features/sharing/utils/cardContent';
import type { CardVariant } from '../../../src/features/sharing/utils/cardLayout';
import { initializeI18n } from '../../../src/i18n';
import type { Drive } from '../../../src/shared/types/drive';
import type { Units } from '../../../src/shared/types/settings';
import { createDateFormatters } from '../../../src/shared/utils/dateFormatters';
import { createQuantityFormatters } from '../../../src/shared/utils/quantityFormatters';
import { createDriveEntry, createTripEntry } from '../../support/testEntries';

initializeI18n('en-IE');

function createFormatters(units: Units) {
  return {
    ...createQuantityFormatters('en-IE', units),
    ...createDateFormatters('en-IE', true, new FakeClock()),
  };
}

function buildContent(
  variant: CardVariant,
  overrides: Partial<Drive> = {},
  units: Units = 'km',
) {
  return buildCardContent(
    createDriveEntry(overrides),
    null,
    variant,
    createFormatters(units),
  );
}

it('limits the simple card to place, date, distance and time', () => {
  expect(buildContent('simple')).toMatchObject({
    title: 'Montevideo',
    subtitle: null,
    date: expect.stringContaining('8 January 2027'),
    distance: { value: '5.0', unit: 'km' },
    totals: [{ label: 'Time', value: '7', unit: 'min' }],
    statistics: [],
  });
});

it("moves the place below a drive's name", () => {
  expect(buildContent('simple', { name: 'To the beach' })).toMatchObject({
    title: 'To the beach',
    subtitle: 'Montevideo',
  });
});

it('shows "Unknown place" when startPlace is null', () => {
  expect(buildContent('simple', { startPlace: null }).title).toBe(
    'Unknown place',
  );
});

it('formats the detailed card in miles and feet', () => {
  const { distance, statistics } = buildContent(
    'detailed',
    { rightTurns: 2 },
    'mi',
  );
  expect(
    [distance, ...statistics].map(
      ({ label, value, unit = '' }) => `${label} ${value}${unit}`,
    ),
  ).toEqual([
    'Distance 3.1mi',
    'Climbed 131ft',
    'Highest 197ft',
    'Steepest 0.8%',
    'Average 28mph',
    'Turns 3',
    'Brakes 0',
    'Stops 0',
    'Lane changes 0',
  ]);
});

it('omits statistics that were not measured', () => {
  const { statistics } = buildContent('detailed', {
    elevGainM: null,
    maxAltM: null,
    maxClimbPct: null,
    laneChanges: null,
  });
  expect(statistics.map(statistic => statistic.label)).toEqual([
    'Average',
    'Turns',
    'Brakes',
    'Stops',
  ]);
});

it.each(['simple', 'detailed'] as const)(
  'builds the same %s card whatever the top speed',
  variant => {
    expect(buildContent(variant, { topSpeedMps: 60 })).toEqual(
      buildContent(variant, { topSpeedMps: null }),
    );
  },
);

it("dates a trip's card from its first day to its last", () => {
  const trip = createTripEntry({ day: '2026-12-30' }, { day: '2027-01-02' });

  expect(
    buildCardContent(trip, null, 'simple', createFormatters('km')).date,
  ).toBe('30 Dec – 2 Jan 2027');
});
