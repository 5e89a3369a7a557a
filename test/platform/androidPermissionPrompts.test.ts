import {
  check,
  request,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import { InMemoryKeyValueStore } from '../../dev/fakes/InMemoryKeyValueStore';
import { createAndroidPermissions } from '../../src/platform/androidPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

type PromptAnswer = 'allow' | 'deny' | 'dismiss';

/** One permission on Android 11 or later, as react-native-permissions reports it. */
class MockSystemPermission {
  isGranted = false;
  /** After two denials, the system refuses without a prompt. A dismissal is no denial. */
  denialCount = 0;
  answer: PromptAnswer = 'dismiss';
  systemLatencyMs = 150;

  async request(): Promise<LibraryStatus> {
    jest.advanceTimersByTime(this.systemLatencyMs);
    if (this.denialCount < 2) {
      jest.advanceTimersByTime(2000);
      this.isGranted = this.answer === 'allow';
      this.denialCount += this.answer === 'deny' ? 1 : 0;
    }
    if (this.isGranted) {
      return 'granted';
    }
    const shouldShowRationale = this.denialCount === 1;
    return shouldShowRationale ? 'denied' : 'blocked';
  }
}

let keyValueStore: InMemoryKeyValueStore;
let systemPermission: MockSystemPermission;

// Each call creates a new adapter, as a restart does.
const createPermissions = () => createAndroidPermissions(keyValueStore, 36);
const checkMotion = () => createPermissions().checkPermission('motion');

function requestMotion(answer: PromptAnswer) {
  systemPermission.answer = answer;
  return createPermissions().requestPermission('motion');
}

beforeEach(() => {
  jest.useFakeTimers();
  keyValueStore = new InMemoryKeyValueStore();
  systemPermission = new MockSystemPermission();
  jest.mocked(request).mockImplementation(() => systemPermission.request());
  jest
    .mocked(check)
    .mockImplementation(async () =>
      systemPermission.isGranted ? 'granted' : 'denied',
    );
});

it.each<[PromptAnswer[], string]>([
  [['dismiss'], 'denied'],
  [['dismiss', 'dismiss'], 'denied'],
  [['dismiss', 'allow'], 'granted'],
  [['dismiss', 'deny'], 'denied'],
  [['deny', 'dismiss'], 'denied'],
  [['deny', 'deny'], 'blocked'],
  [['deny', 'deny', 'allow'], 'blocked'],
])('after the answers %j reports %s', async (answers, expected) => {
  let requestStatus;
  for (const answer of answers) {
    requestStatus = await requestMotion(answer);
  }
  expect([requestStatus, await checkMotion()]).toEqual([expected, expected]);
});

it('reports blocked if the first request shows no prompt', async () => {
  systemPermission.denialCount = 2;
  expect(await requestMotion('allow')).toBe('blocked');
});

it('reports blocked after the denial of a location upgrade', async () => {
  Object.assign(systemPermission, { denialCount: 1, answer: 'deny' });
  expect(await createPermissions().requestPermission('locationAlways')).toBe(
    'blocked',
  );
});

it('returns the status when keyValueStore is unwritable', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  keyValueStore.writeError = new Error('ENOSPC');
  systemPermission.denialCount = 2;
  expect(await requestMotion('allow')).toBe('blocked');
});

it('reads the blocked flag of release 1.0', async () => {
  await keyValueStore.setItem('blockedPermission.motion', 'true');
  expect(await checkMotion()).toBe('blocked');
});

describe('after two denials', () => {
  beforeEach(async () => {
    await requestMotion('deny');
    await requestMotion('deny');
  });

  it('stays blocked if the system refuses slowly', async () => {
    systemPermission.systemLatencyMs = 3000;
    expect(await requestMotion('allow')).toBe('blocked');
  });

  it('reports denied once a request shows the prompt again', async () => {
    systemPermission.denialCount = 0;
    await requestMotion('deny');
    expect(await checkMotion()).toBe('denied');
  });

  describe('and a grant that the system later resets', () => {
    beforeEach(async () => {
      systemPermission.isGranted = true;
      await checkMotion();
      systemPermission = new MockSystemPermission();
    });

    it('reports denied', async () => {
      expect(await checkMotion()).toBe('denied');
    });

    it('reports a dismissed prompt as denied', async () => {
      expect(await requestMotion('dismiss')).toBe('denied');
    });
  });
});
