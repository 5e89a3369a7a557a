import { Linking } from 'react-native';
import type { AppLinks } from '../shared/types/account';
import NativeAppEnvironment from './specs/NativeAppEnvironment';

export function createNativeAppLinks(): AppLinks {
  return {
    async getInitialUrl() {
      // `Linking` reads the Android intent, but not the connection options of an iOS scene.
      const sceneUrl = await NativeAppEnvironment.consumeLaunchUrl();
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
