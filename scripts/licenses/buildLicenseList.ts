import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { License } from '../../src/features/settings/hooks/licenseQueries';
import { collectPackageLicenses } from './collectPackageLicenses';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const FONT_LICENSE_FILE = path.join(
  ROOT_DIRECTORY,
  'src/shared/assets/fonts/OFL.txt',
);

/** Joins hard-wrapped lines and removes horizontal rules, so that the text fits any screen width. */
function unwrapText(text: string): string {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '')
    .join('\n');
}

/** Returns the licences of the app's packages and typeface, sorted by name, without duplicates. */
export function buildLicenseList(): License[] {
  const fontLicense = {
    name: 'Barlow',
    spdxId: 'OFL-1.1',
    text: readFileSync(FONT_LICENSE_FILE, 'utf8'),
  };
  const licenses = [...collectPackageLicenses(ROOT_DIRECTORY), fontLicense]
    .map(license => ({ ...license, text: unwrapText(license.text) }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
  return [
    ...new Map(
      licenses.map(license => [JSON.stringify(license), license]),
    ).values(),
  ];
}
