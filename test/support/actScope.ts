import { act } from '@testing-library/react-native';

let pendingActCount = 0;

/** Use it instead of an async act() while the app is rendered, so that `runInAct` can join it. */
export async function runInAsyncAct(callback: () => unknown): Promise<void> {
  pendingActCount++;
  try {
    await act(async () => {
      await callback();
    });
  } finally {
    pendingActCount--;
  }
}

/** Joins a pending async act(), because a second act() would end its scope early. */
export function runInAct(callback: () => void): void {
  if (pendingActCount > 0) {
    callback();
  } else {
    act(callback);
  }
}
