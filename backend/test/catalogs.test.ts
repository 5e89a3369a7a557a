import { createSearchKey } from '../../common/text';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';

const server = setUpTestServer();
let hana: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
});

describe('catalogues', () => {
  it('searches cities and translates the country name', async () => {
    const { cities } = await hana.callRoute('searchCities', {
      query: { query: 'madrid', language: 'es' },
    });
    expect(cities[0]).toEqual({
      id: '3117735',
      name: 'Madrid',
      regionCode: null,
      countryCode: 'ES',
      countryName: 'España',
      regionName: null,
      nearbyCityName: null,
    });
  });

  it('lists over 1,500 car models', async () => {
    const { carModels } = await hana.callRoute('listCarModels');
    expect(carModels.length).toBeGreaterThan(1500);
  });

  it('gives each car model a distinct ID', async () => {
    const { carModels } = await hana.callRoute('listCarModels');
    expect(new Set(carModels.map(car => car.id)).size).toBe(carModels.length);
  });

  it('lists no car model under two spellings', async () => {
    const { carModels } = await hana.callRoute('listCarModels');
    const spellings = carModels.map(car =>
      createSearchKey(car.make + car.model).replace(/\W/g, ''),
    );
    expect(new Set(spellings).size).toBe(carModels.length);
  });

  it('lists car models by their proper names', async () => {
    const { carModels } = await hana.callRoute('listCarModels');
    expect(carModels.map(car => `${car.make} ${car.model}`)).toEqual(
      expect.arrayContaining([
        'Škoda Octavia',
        'Ford F-150',
        'Tesla Model Y',
        'BYD Seal',
        'Dacia Sandero',
      ]),
    );
  });
});
