// Usage: npm run licenses:generate
// Writes the list that the licences screen shows. Run it after changing `dependencies`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildLicenseList } from './licenses/buildLicenseList';

const OUTPUT_FILE = path.join(
  __dirname,
  '../src/features/settings/utils/licenses.generated.json',
);

const licenses = buildLicenseList();
writeFileSync(OUTPUT_FILE, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.length} licences to ${OUTPUT_FILE}`);
