// Usage: npm run screenshots -- [FEATURE[/SCENARIO]...] [--size 360|390|430] [--language en|es]
// Writes screenshots/LANGUAGE/SIZE/FEATURE-NAME.png. A console warning fails the run.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createSampleInstallation } from '../dev/installation/createSampleInstallation';
import { initializeI18n } from '../src/i18n';
import { memoize } from '../src/shared/utils/memoize';
import { startBrowserEnvironment } from '../test/support/browser/startBrowserEnvironment';
import { createScenarioContext } from './screenshots/createScenarioContext';
import type { Scenarios } from './screenshots/scenario';

const FILE_SUFFIX = '.scenarios.ts';
const HEIGHTS_BY_WIDTH = { 360: 640, 390: 844, 430: 932 };
const LOCALES = { en: 'en-IE', es: 'es-UY' };

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true },
    language: { type: 'string' },
  },
});
const widthSchema = z.enum(['360', '390', '430']);
const { size: widths, language } = z
  .object({
    size: z.array(widthSchema).default(widthSchema.options),
    language: z.enum(['en', 'es']).default('en'),
  })
  .parse(values);

function listSelectedScenarios() {
  const directory = path.join(__dirname, 'screenshots');
  return readdirSync(directory)
    .filter(file => file.endsWith(FILE_SUFFIX))
    .map(file => path.basename(file, FILE_SUFFIX))
    .filter(
      feature =>
        filters.length === 0 ||
        filters.some(filter => filter.split('/')[0] === feature),
    )
    .flatMap(feature => {
      const scenarios: Scenarios = require(
        path.join(directory, feature + FILE_SUFFIX),
      ).scenarios;
      return Object.entries(scenarios).map(([name, runScenario]) => ({
        feature,
        id: `${feature}/${name}`,
        runScenario,
      }));
    })
    .filter(
      ({ feature, id }) =>
        filters.length === 0 ||
        filters.includes(feature) ||
        filters.includes(id),
    );
}

async function captureScreenshots() {
  initializeI18n(LOCALES[language]);
  const scenarios = listSelectedScenarios();
  if (scenarios.length === 0) {
    throw new Error(`No scenario matches ${filters.join(' or ')}`);
  }
  const environment = await startBrowserEnvironment({ shouldSeedWorld: true });
  const loadSampleSnapshot = memoize(() =>
    createSampleInstallation(environment.backend),
  );

  for (const width of widths) {
    for (const { feature, id, runScenario } of scenarios) {
      const context = createScenarioContext({
        environment,
        loadSampleSnapshot,
        browserOptions: {
          viewport: { width: Number(width), height: HEIGHTS_BY_WIDTH[width] },
          deviceScaleFactor: 1.5,
          locale: LOCALES[language],
        },
        outputPathPrefix: `screenshots/${language}/${width}/${feature}-`,
      });
      await runScenario(context).catch(error =>
        environment.consoleProblems.push(error.stack),
      );
      await context.closePages();

      const problems = new Set(environment.consoleProblems.splice(0));
      console.log(
        problems.size === 0 ? 'ok  ' : 'FAIL',
        width,
        id,
        ...problems,
      );
      if (problems.size > 0) {
        process.exitCode = 1;
      }
    }
  }
  await environment.close();
}

captureScreenshots();
