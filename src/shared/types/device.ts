import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinate } from '../../../common/geo';
import type { Unsubscribe } from './subscription';

export interface Clock {
  getTimeMs(): number;
  /** Positive east of Greenwich. */
  getUtcOffsetMinutes(timestampMs: number): number;
}

export interface NetworkStatus {
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Android's system back button or gesture. */
export interface BackButton {
  /** Replaces the default action with `handler`. The latest subscriber takes precedence. */
  intercept(handler: () => void): Unsubscribe;
}

export interface AnimationSupport {
  /** The value for `Animated`'s `useNativeDriver`. */
  hasNativeDriver: boolean;
  isMotionReduced(): boolean;
}

export interface ForegroundFix extends Coordinate {
  /** Can be kilometres, if the position comes from a cell tower. */
  accuracyM: number;
}

export interface ForegroundLocation {
  /** Rejects without location permission, or if no fix arrives before the timeout. */
  getCurrentCoordinate(): Promise<ForegroundFix>;
}

export interface WebBrowser {
  openUrl(url: string): Promise<void>;
}

export interface Haptics {
  triggerButtonFeedback(): void;
}

export interface DeviceLocale {
  /** A BCP 47 tag such as `es-UY`. */
  languageTag: string;
  /** An ISO 3166-1 alpha-2 code. */
  countryCode: string;
  uses24HourClock: boolean;
}

export interface AppConfiguration {
  apiBaseUrl: string;
  mapboxAccessToken: string | null;
}

/** `start` and `end` are fractions of the view's size. The default direction is top to bottom. */
export type GradientViewProps = PropsWithChildren<{
  colors: string[];
  locations?: number[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}>;
