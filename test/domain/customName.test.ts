import { customNameSchema } from '../../src/domain/customName';

it.each([
  [' To\tthe\nbeach ', 'To the beach'],
  ['Malvi\u0301n', 'Malvín'],
  ['🚗'.repeat(60), '🚗'.repeat(60)],
  ['', null],
  [' \u200B ', null],
])('parses %j as %j', (input, expectedName) => {
  expect(customNameSchema.parse(input)).toBe(expectedName);
});
