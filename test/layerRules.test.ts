import { Linter } from 'eslint';

const eslintConfig = require('../eslint.config');

const PATH_RULE = 'import-x/no-restricted-paths';
const IMPORT_RULE = 'no-restricted-imports';
const SCREEN = 'src/features/clubs/screens/Trial.tsx';

function listViolatedRules(filePath: string, code: string) {
  return new Linter()
    .verify(code, eslintConfig, filePath)
    .map(message => message.ruleId);
}

it.each([
  [SCREEN, '../../../app/RootNavigator', PATH_RULE],
  ['src/shared/hooks/trial.ts', '../../app/RootNavigator', PATH_RULE],
  ['src/shared/hooks/trial.ts', '../../features/clubs', PATH_RULE],
  ['src/services/trial.ts', '../shared/hooks/useServices', PATH_RULE],
  ['src/database/trial.ts', '../services/appServices', PATH_RULE],
  ['src/domain/trial.ts', '../database/schema', PATH_RULE],
  ['src/shared/types/trial.ts', '../../store/toastStore', PATH_RULE],
  ['common/trial.ts', '../src/shared/utils/numbers', PATH_RULE],
  [SCREEN, '../../friends/components/FriendRow', PATH_RULE],
  ['src/app/trial.ts', '../features/friends/components/FriendRow', PATH_RULE],
  ['src/features/friends/trial.ts', '../clubs', PATH_RULE],
  ['src/domain/trial.ts', 'react', IMPORT_RULE],
  ['src/domain/trial.ts', 'react-native', IMPORT_RULE],
  ['src/domain/trial.ts', 'zustand/vanilla', IMPORT_RULE],
  ['src/domain/trial.ts', 'drizzle-orm', IMPORT_RULE],
  ['src/services/trial.ts', 'react', IMPORT_RULE],
  [SCREEN, '../../../database/driveQueries', IMPORT_RULE],
  [SCREEN, '../../../shared/hooks/useApiQuery', IMPORT_RULE],
  [SCREEN, '../../../platform/systemClock', PATH_RULE],
  ['src/app/trial.ts', '../platform/systemClock', PATH_RULE],
  ['src/services/trial.ts', '../platform/systemClock', PATH_RULE],
  ['src/platform/trial.ts', '../features/clubs', PATH_RULE],
  ['src/app/trial.ts', '../../dev/fakes/FakeClock', PATH_RULE],
  ['backend/src/trial.ts', '../../dev/fakes/FakeClock', PATH_RULE],
])('rejects in %s an import of %s', (filePath, source, expectedRule) => {
  expect(
    listViolatedRules(filePath, `export { trial } from '${source}';`),
  ).toContain(expectedRule);
});

it('rejects a screen that takes the database from the services', () => {
  expect(
    listViolatedRules(SCREEN, 'export const { database } = useServices();'),
  ).toContain('no-restricted-syntax');
});

it("accepts an import of a later feature's index", () => {
  expect(
    listViolatedRules(SCREEN, "export { trial } from '../../friends';"),
  ).toEqual([]);
});

it("rejects a Date method that reads the engine's time zone", () => {
  expect(
    listViolatedRules(SCREEN, 'export const hour = new Date(0).getHours();'),
  ).toContain('no-restricted-properties');
});
