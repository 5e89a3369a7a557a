import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildLicenseList } from '../../scripts/licenses/buildLicenseList';
import { collectPackageLicenses } from '../../scripts/licenses/collectPackageLicenses';
import { loadLicenses } from '../../src/features/settings/hooks/licenseQueries';

it('bundles the output of "npm run licenses:generate" for the installed dependencies', async () => {
  expect(await loadLicenses()).toEqual(buildLicenseList());
});

describe('collectPackageLicenses', () => {
  let rootDirectory: string;

  function writePackage(
    name: string,
    manifest: object,
    licenseText?: string,
  ): void {
    const directory = path.join(rootDirectory, 'node_modules', name);
    mkdirSync(directory, { recursive: true });
    writeFileSync(
      path.join(directory, 'package.json'),
      JSON.stringify({ name, ...manifest }),
    );
    if (licenseText) {
      writeFileSync(path.join(directory, 'LICENSE.md'), licenseText);
    }
  }

  beforeEach(() => {
    rootDirectory = mkdtempSync(path.join(tmpdir(), 'hexmile-licenses-'));
    writeFileSync(
      path.join(rootDirectory, 'package.json'),
      JSON.stringify({
        name: 'app',
        dependencies: { direct: '1' },
        devDependencies: { tool: '1' },
      }),
    );
  });

  afterEach(() => rmSync(rootDirectory, { recursive: true }));

  it('lists each direct and transitive production dependency once', () => {
    writePackage(
      'direct',
      { license: 'MIT', dependencies: { transitive: '1' } },
      'Direct text',
    );
    writePackage(
      'transitive',
      { license: 'ISC', dependencies: { direct: '1' } },
      'Transitive text',
    );
    writePackage('tool', { license: 'MIT' }, 'Tool text');

    expect(collectPackageLicenses(rootDirectory)).toEqual([
      { name: 'direct', spdxId: 'MIT', text: 'Direct text' },
      { name: 'transitive', spdxId: 'ISC', text: 'Transitive text' },
    ]);
  });

  it('uses the SPDX text without its copyright holder if a package has no licence file', () => {
    writePackage('direct', { license: 'ISC' });

    expect(collectPackageLicenses(rootDirectory)[0]?.text).toMatch(
      /^ISC License:\s+Copyright \(c\) The authors of direct\s+Permission to use/,
    );
  });

  it('throws if a package has neither a licence file nor an SPDX ID', () => {
    writePackage('direct', { license: 'Proprietary' });

    expect(() => collectPackageLicenses(rootDirectory)).toThrow(
      'Package direct has no licence file, and "Proprietary" is not an SPDX ID',
    );
  });
});
