import fc from 'fast-check';
import {
  getInvitationPath,
  isInvitationUrl,
  parseInvitationUrl,
} from '../../common/invitations';

const ID = '0b0e6f0e-5d55-4c3b-9d0b-6f1f6f1f4a11';
const LINK = `https://hexmile.test/invite?driver=${ID}`;

it('parses every link that it creates', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('https://hexmile.test/', 'hexmile://', '/'),
      fc.record({ kind: fc.constantFrom('driver', 'club'), id: fc.uuid() }),
      (baseUrl, invitation) => {
        expect(
          parseInvitationUrl(baseUrl + getInvitationPath(invitation)),
        ).toEqual(invitation);
      },
    ),
    { seed: 21 },
  );
});

it.each([
  ['an appended query field', `${LINK}&fbclid=IwAR0`],
  ['a prepended query field', LINK.replace('?', '?utm_source=chat&')],
  ['a fragment', `${LINK}#top`],
  ['trailing punctuation', `${LINK}).`],
  ['an upper-case ID', LINK.replace(ID, ID.toUpperCase())],
])('parses a link with %s', (_description, url) => {
  expect(parseInvitationUrl(url)).toEqual({ kind: 'driver', id: ID });
});

it.each([
  ['a cut-off ID', LINK.slice(0, -4)],
  ['no query', 'hexmile://invite'],
  ['an unknown kind', LINK.replace('driver', 'city')],
])(
  'recognises a link with %s as an incomplete invitation',
  (_description, url) => {
    expect([isInvitationUrl(url), parseInvitationUrl(url)]).toEqual([
      true,
      null,
    ]);
  },
);

it.each([
  'hexmile://sign-in#token=invite',
  `https://hexmile.test/invites?driver=${ID}`,
  `https://hexmile.test/terms?next=/invite?driver=${ID}`,
])('does not recognise %s as an invitation', url => {
  expect([isInvitationUrl(url), parseInvitationUrl(url)]).toEqual([
    false,
    null,
  ]);
});
