import type { Coordinate } from '../../common/geo';

export const MONTEVIDEO_ENDPOINTS = {
  airport: { latitude: -34.8385, longitude: -56.0165 },
  buceo: { latitude: -34.9035, longitude: -56.127 },
  carrasco: { latitude: -34.8905, longitude: -56.056 },
  centro: { latitude: -34.9059, longitude: -56.1914 },
  cerro: { latitude: -34.8885, longitude: -56.2545 },
  ciudadVieja: { latitude: -34.9098, longitude: -56.2085 },
  lighthouse: { latitude: -34.92851, longitude: -56.16211 },
  malvin: { latitude: -34.8917, longitude: -56.1045 },
  maronas: { latitude: -34.8504, longitude: -56.1311 },
  parqueBatlle: { latitude: -34.894, longitude: -56.1474 },
  parqueRodo: { latitude: -34.9121, longitude: -56.1678 },
  pocitos: { latitude: -34.9105, longitude: -56.1495 },
  prado: { latitude: -34.8571, longitude: -56.2086 },
  puntaCarretas: { latitude: -34.9245, longitude: -56.159 },
  puntaGorda: { latitude: -34.89684, longitude: -56.07422 },
  sayago: { latitude: -34.8353, longitude: -56.21 },
  tresCruces: { latitude: -34.8938, longitude: -56.1665 },
  union: { latitude: -34.8802, longitude: -56.1377 },
} satisfies Record<string, Coordinate>;

interface NamedRoute {
  name: string;
  waypoints: Coordinate[];
}

type EndpointName = keyof typeof MONTEVIDEO_ENDPOINTS;

function defineRoute(
  name: string,
  ...endpointNames: EndpointName[]
): NamedRoute {
  return {
    name,
    waypoints: endpointNames.map(
      endpointName => MONTEVIDEO_ENDPOINTS[endpointName],
    ),
  };
}

export const MONTEVIDEO_ROUTES = [
  defineRoute(
    'Along the Rambla',
    'ciudadVieja',
    'lighthouse',
    'puntaGorda',
    'carrasco',
  ),
  defineRoute('Pocitos to Centro', 'pocitos', 'centro'),
  defineRoute('Around the bay', 'centro', 'cerro'),
  defineRoute('To the airport', 'puntaCarretas', 'airport'),
  defineRoute('Prado to Pocitos', 'prado', 'pocitos'),
  defineRoute('Malvín to Tres Cruces', 'malvin', 'tresCruces'),
  defineRoute('Parque Rodó to Parque Batlle', 'parqueRodo', 'parqueBatlle'),
  defineRoute('Buceo to Sayago', 'buceo', 'tresCruces', 'sayago'),
  defineRoute('Punta Gorda to Maroñas', 'puntaGorda', 'maronas'),
  defineRoute('Unión to Punta Carretas', 'union', 'puntaCarretas'),
] as const;
