import { computeTitleLayout } from '../../../src/features/sharing/utils/titleLayout';

it('sets a short title on one line at the full size', () => {
  expect(computeTitleLayout('Montevideo')).toEqual({
    sizePx: 100,
    lineCount: 1,
    heightPx: 120,
  });
});

it('shrinks a title before it wraps', () => {
  const { sizePx, lineCount } = computeTitleLayout('Colonia del Sacramento');
  expect(sizePx).toBeLessThan(100);
  expect(lineCount).toBe(1);
});

it.each([
  'San Fernando del Valle de Catamarca',
  '東京から大阪までの長いドライブ',
])('wraps %s', title => {
  expect(computeTitleLayout(title).lineCount).toBe(2);
});

it('keeps the widest name legible', () => {
  expect(computeTitleLayout('W'.repeat(60)).sizePx).toBe(52);
});
