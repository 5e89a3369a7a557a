import fc from 'fast-check';
import {
  clubInputSchema,
  displayNameSchema,
  emailSchema,
} from '../../common/api';
import { isValidCellId } from '../../common/cells';

describe('displayNameSchema', () => {
  it.each([
    ['  night \u00a0 owl\n', 'night owl'],
    ['Jose\u0301', 'José'],
    ['山田太郎', '山田太郎'],
    ['علی\u200cرضا', 'علی\u200cرضا'],
    ['🚗'.repeat(20), '🚗'.repeat(20)],
  ])('parses %j as %j', (input, expectedName) => {
    expect(displayNameSchema.parse(input)).toBe(expectedName);
  });

  it.each([
    [' ab ', 'display_name_too_short'],
    ['a\u200b\u200b\u3164', 'display_name_too_short'],
    ['a'.repeat(21), 'display_name_too_long'],
    ['nul\u0000byte', 'display_name_invalid'],
    ['abc\u202edef', 'display_name_invalid'],
    ['abc\ud83d', 'display_name_invalid'],
  ])('rejects %j with %s', (input, expectedKey) => {
    expect(displayNameSchema.safeParse(input).error?.issues[0]?.message).toBe(
      expectedKey,
    );
  });

  it('leaves its own output unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 3 }), input => {
        const { data: name } = displayNameSchema.safeParse(input);
        fc.pre(name !== undefined);
        expect(displayNameSchema.parse(name)).toBe(name);
      }),
      { seed: 1 },
    );
  });
});

describe('emailSchema', () => {
  it('ignores case and surrounding spaces', () => {
    expect(emailSchema.parse(' Hana@Example.COM ')).toBe('hana@example.com');
  });

  it.each([
    '',
    'hana',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('rejects %j with email_invalid', input => {
    expect(emailSchema.safeParse(input).error?.issues[0]?.message).toBe(
      'email_invalid',
    );
  });
});

describe('clubInputSchema', () => {
  it('reports a missing city as city_required', () => {
    const { error } = clubInputSchema.safeParse({
      name: 'Rambla',
      cityId: null,
    });
    expect(error?.issues[0]?.message).toBe('city_required');
  });
});

describe('isValidCellId', () => {
  it.each([
    ['8928308280fffff', true],
    ['8928308280FFFFF', false],
    ['08928308280fffff', false],
    ['8828308281fffff', false],
    ['89fffffffffffff', false],
    ['', false],
  ])('for %j returns %s', (id, expectedResult) => {
    expect(isValidCellId(id)).toBe(expectedResult);
  });
});
