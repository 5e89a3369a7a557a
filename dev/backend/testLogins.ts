export function getSampleEmail(displayName: string): string {
  return `${displayName}@hexmile.test`;
}

export const SAMPLE_DRIVER_NAME = 'hana';
export const SAMPLE_DRIVER_EMAIL = getSampleEmail(SAMPLE_DRIVER_NAME);

/** Seeded accounts. Their sign-in mails, like all others, go to the local SMTP sink. */
export const TEST_LOGINS = [
  { email: SAMPLE_DRIVER_EMAIL, description: 'Sample driver' },
  { email: getSampleEmail('coastline'), description: 'Owner of her club' },
  { email: getSampleEmail('nightowl'), description: 'Not her friend' },
  { email: getSampleEmail('low_beam'), description: 'Her hidden friend' },
];
