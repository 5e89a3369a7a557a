import { driveNameSchema } from '../../../src/domain/drives/driveName';

it.each([
  [' To\tthe\nbeach ', 'To the beach'],
  ['Malvi\u0301n', 'Malvín'],
  ['🚗'.repeat(60), '🚗'.repeat(60)],
  ['', null],
  [' \u200B ', null],
])('parses %j as %j', (input, expectedName) => {
  expect(driveNameSchema.parse(input)).toBe(expectedName);
});
