import { Linking } from 'react-native';
import type { AppLinks } from '../shared/types/account';
import { memoize } from '../shared/utils/memoize';
import NativeAppEnvironment from './specs/NativeAppEnvironment';

export function createNativeAppLinks(): AppLinks {
  // The native module returns the URL once, and each kind of link has its own reader.
  const readSceneUrl = memoize(() => NativeAppEnvironment.consumeLaunchUrl());

  return {
    async getInitialUrl() {
      // `Linking` reads the Android intent, but not the connection options of an iOS scene.
      const sceneUrl = await readSceneUrl();
      return sceneUrl ?? (await Linking.getInitialURL()) ?? null;
    },
    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
