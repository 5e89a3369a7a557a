import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';

/** Returns one line per message: its key path and the names that it interpolates. */
function listSignatures(messages: object, keyPrefix = ''): string[] {
  return Object.entries(messages)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? `${keyPrefix}${key} ${(value.match(/{{\w+/g) ?? []).sort()}`
        : listSignatures(value, `${keyPrefix}${key}.`),
    )
    .sort();
}

it('defines the same keys and placeholders in Spanish as in English', () => {
  expect(listSignatures(es)).toEqual(listSignatures(en));
});

it.each([
  ['English', en, /hexagon\w*( \w+){0,2}/gi, 'hexagons called cells'],
  ['Spanish', es, /hexágono\w*( \w+){0,2}/gi, 'hexágonos llamados celdas'],
])(
  'mentions hexagons in %s only to define cells',
  (_language, messages, pattern, definition) => {
    expect(JSON.stringify(messages).match(pattern)).toEqual([definition]);
  },
);
