import { createContext, useContext } from 'react';
import type { AppServices } from '../../services/appServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

/** Returns the base URL of the server's web pages, without a trailing slash. */
export function useServerUrl(): string {
  return useServices().configuration.apiBaseUrl.replace(/\/+$/, '');
}
