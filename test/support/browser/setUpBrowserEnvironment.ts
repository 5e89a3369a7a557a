import {
  startBrowserEnvironment,
  type BrowserEnvironment,
} from './startBrowserEnvironment';

/** Registers the Jest hooks of a Chromium test file. A console warning fails the test. */
export function setUpBrowserEnvironment(): () => BrowserEnvironment {
  let environment: BrowserEnvironment;
  beforeAll(async () => {
    environment = await startBrowserEnvironment();
  });
  afterEach(() => expect(environment.consoleProblems.splice(0)).toEqual([]));
  afterAll(() => environment.close());
  return () => environment;
}
