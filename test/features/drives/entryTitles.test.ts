import { getEntryTitle } from '../../../src/features/drives/utils/entryTitles';
import { initializeI18n } from '../../../src/i18n';
import { createDriveEntry, createTripEntry } from '../../support/testEntries';

initializeI18n('en-IE');

it.each([
  ['Home', 'Work', 'Home → Work'],
  ['Home', 'Home', 'Morning drive'],
  ['Café', 'cafe', 'Morning drive'],
  ['Home', null, 'Morning drive'],
  [null, 'Work', 'Morning drive'],
])(
  'titles a drive from %s to %s as "%s"',
  (startName, endName, expectedTitle) => {
    expect(getEntryTitle(createDriveEntry({ startName, endName }))).toBe(
      expectedTitle,
    );
  },
);

it("prefers the user's name", () => {
  expect(
    getEntryTitle(createDriveEntry({ name: 'Beach day', endName: 'Rocha' })),
  ).toBe('Beach day');
});

it.each([
  [['Pando', 'Rocha'], 'Home → Rocha'],
  [['Pando', 'Rocha', 'Minas', 'Home'], 'Rocha and back'],
  [['Work', 'Home', 'Home', 'Home'], 'Work and back'],
  [['Home', 'Home'], 'Morning trip'],
  [['Rocha', null], 'Morning trip'],
])('titles a trip from Home through %j as "%s"', (endNames, expectedTitle) => {
  const trip = createTripEntry(
    ...endNames.map(endName => ({ startName: 'Home', endName })),
  );

  expect(getEntryTitle(trip)).toBe(expectedTitle);
});
