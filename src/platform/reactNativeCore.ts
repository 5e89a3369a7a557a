import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Linking,
} from 'react-native';
import type {
  AnimationSupport,
  AppLifecycle,
  BackButton,
  WebBrowser,
} from '../shared/types/device';
import { logRejection } from '../shared/utils/logError';

export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

export const nativeBackButton: BackButton = {
  intercept(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

export const nativeWebBrowser: WebBrowser = {
  openUrl: url => Linking.openURL(url),
};

export function createAnimationSupport(): AnimationSupport {
  let isMotionReduced = false;
  function setIsMotionReduced(isEnabled: boolean) {
    isMotionReduced = isEnabled;
  }
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
  logRejection(
    'Reading the Reduce Motion setting',
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced),
  );
  return { hasNativeDriver: true, isMotionReduced: () => isMotionReduced };
}
