import { getAdapter, type AxiosAdapter } from 'axios';

/** Node's HTTP adapter for a server on this machine. It ignores HTTP_PROXY. */
export const loopbackHttpAdapter: AxiosAdapter = config =>
  getAdapter('http')({ ...config, proxy: false });
