import type { Coordinate } from '../../common/geo';
import type {
  AppLifecycle,
  BackButton,
  ForegroundFix,
  ForegroundLocation,
  Haptics,
  NetworkStatus,
  WebBrowser,
} from '../../src/shared/types/device';
import type { Unsubscribe } from '../../src/shared/types/subscription';
import { ListenerSet } from './ListenerSet';

export class FakeNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  isOnline(): boolean {
    return this.isConnected;
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.emit(isOnline);
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly listeners = new ListenerSet<boolean>();

  isForeground(): boolean {
    return this.isActive;
  }

  onChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isActive = isForeground;
    this.listeners.emit(isForeground);
  }
}

export class FakeBackButton implements BackButton {
  private handlers: (() => void)[] = [];

  intercept(handler: () => void): Unsubscribe {
    this.handlers.push(handler);
    return () => {
      this.handlers = this.handlers.filter(other => other !== handler);
    };
  }

  /** Returns true if a handler intercepted the press. */
  press(): boolean {
    const handler = this.handlers.at(-1);
    handler?.();
    return handler !== undefined;
  }
}

export class FakeWebBrowser implements WebBrowser {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}

export class FakeHaptics implements Haptics {
  feedbackCount = 0;

  triggerButtonFeedback(): void {
    this.feedbackCount++;
  }
}

export class FakeForegroundLocation implements ForegroundLocation {
  /** Null makes requests reject. */
  coordinate: Coordinate | null = { latitude: -34.9011, longitude: -56.1645 };
  accuracyM = 30;

  async getCurrentCoordinate(): Promise<ForegroundFix> {
    if (!this.coordinate) {
      throw new Error('No location fix is available');
    }
    return { ...this.coordinate, accuracyM: this.accuracyM };
  }
}
