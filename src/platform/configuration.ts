import Config from 'react-native-config';
import type { AppConfiguration } from '../shared/types/device';

/** Reads the values that the native build copied from .env. */
export function readAppConfiguration(): AppConfiguration {
  if (!Config.API_BASE_URL) {
    throw new Error(
      'API_BASE_URL is not set; copy .env.example to .env and rebuild',
    );
  }
  return {
    apiBaseUrl: Config.API_BASE_URL,
    mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN || null,
  };
}
