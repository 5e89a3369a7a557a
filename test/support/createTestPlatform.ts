import type { AxiosAdapter } from 'axios';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { completeOnboarding } from '../../dev/fakes/completeOnboarding';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { FakeAppleSignInButton } from '../../dev/fakes/FakeAppleSignInButton';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeMapView } from '../../dev/fakes/map/FakeMapView';
import { SvgGradientView } from '../../dev/fakes/SvgGradientView';
import { createTestDatabase } from './createTestDatabase';

export type TestPlatform = Awaited<ReturnType<typeof createTestPlatform>>;

interface TestPlatformOptions {
  /** Skips `completeOnboarding`. */
  isFreshInstall?: boolean;
  clock?: FakeClock;
  httpAdapter?: AxiosAdapter;
}

const rejectRequest: AxiosAdapter = async request => {
  throw new Error(`Unexpected request to ${request.url}; pass httpAdapter`);
};

/** Returns the fakes of one phone, and `database` for arranging data before the app starts. */
export async function createTestPlatform({
  isFreshInstall = false,
  clock = new FakeClock(),
  httpAdapter = rejectRequest,
}: TestPlatformOptions = {}) {
  const database = await createTestDatabase();
  const platform = createFakePlatform({
    clock,
    sqlExecutor: database.executor,
    httpAdapter,
  });
  if (!isFreshInstall) {
    await completeOnboarding(platform);
  }
  return {
    ...platform,
    database,
    AppleSignInButton: FakeAppleSignInButton,
    GradientView: SvgGradientView,
    MapView: FakeMapView,
    SafeAreaProvider,
  };
}
