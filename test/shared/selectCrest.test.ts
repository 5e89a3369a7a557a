import fc from 'fast-check';
import { selectCrest } from '../../src/shared/game/selectCrest';

it('selects a complete crest for a name in any script', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 30 }), name => {
      expect(selectCrest(name, false)).toEqual({
        color: expect.any(String),
        icon: expect.any(String),
        patternPath: expect.stringMatching(/^M/),
      });
    }),
    { seed: 9 },
  );
});

it('changes only the colour for the own club', () => {
  expect(selectCrest('Rambla Cruisers', true)).toEqual({
    ...selectCrest('Rambla Cruisers', false),
    color: 'clubCellColor',
  });
});
