import {
  ACTIVE_DAY_STYLES,
  createDayStyleSelector,
} from '../../../src/features/statistics/utils/dayStyles';

const TODAY = '2027-01-08';

it.each([
  [
    [9000, 1000, 900_000, 5000],
    [2, 0, 3, 1],
  ],
  [
    [5000, 5000],
    [3, 3],
  ],
])('shades days of %j m with the styles %j', (distancesM, expectedIndexes) => {
  const distancesByDay = new Map(
    distancesM.map((distanceM, index) => [`2027-01-0${index + 1}`, distanceM]),
  );

  const styles = [...distancesByDay.keys()].map(
    createDayStyleSelector(distancesByDay, TODAY),
  );

  expect(styles.map(style => ACTIVE_DAY_STYLES.indexOf(style))).toEqual(
    expectedIndexes,
  );
});

it('fills a day without a drive only if it has begun', () => {
  const styles = [TODAY, '2027-01-09'].map(
    createDayStyleSelector(new Map(), TODAY),
  );

  expect(styles.map(style => style.paint.fillOpacity > 0)).toEqual([
    true,
    false,
  ]);
});
