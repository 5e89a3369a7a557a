import { SAMPLE_DRIVER_NAME } from '../testLogins';

export const MONTEVIDEO_ID = '3441575';
const BUENOS_AIRES_ID = '3435910';
const LISBON_ID = '2267057';
const MADRID_ID = '3117735';
const MALDONADO_ID = '3441894';
const PORTO_ALEGRE_ID = '3452925';
const PRAGUE_ID = '3067696';
const SALTO_ID = '3440714';

export interface SampleDriver {
  name: string;
  car: string;
  cityId: string;
  /** The number of drives in the current season, besides the daily ones. */
  driveCount: number;
  /** The first driver of each club is its owner. */
  club?: string;
  /** The relation that the sample driver has to this driver. */
  relation?: 'friend' | 'incoming' | 'outgoing';
  isHidden?: boolean;
}

function defineDriver(
  name: string,
  car: string,
  driveCount: number,
  options: Partial<SampleDriver> = {},
): SampleDriver {
  return { name, car, driveCount, cityId: MONTEVIDEO_ID, ...options };
}

export const SAMPLE_DRIVERS = [
  defineDriver('coastline', 'BYD Seal', 7, {
    club: 'Rambla Cruisers',
    relation: 'friend',
  }),
  defineDriver(SAMPLE_DRIVER_NAME, 'Škoda Octavia', 0, {
    club: 'Rambla Cruisers',
  }),
  defineDriver('nightowl', 'Subaru Outback', 12, { club: 'Cerro Night Shift' }),
  defineDriver('lateapex', 'Mazda MX-5', 9, {
    club: 'Rambla Cruisers',
    relation: 'friend',
  }),
  defineDriver('ruta_uno', 'Fiat 500', 8, {
    club: 'Cerro Night Shift',
    relation: 'incoming',
  }),
  defineDriver('sixth_gear', 'Volkswagen Golf', 6, {
    club: 'Prado Classics',
    relation: 'outgoing',
  }),
  defineDriver('detour', 'Renault Clio', 7, {
    club: 'Cerro Night Shift',
    relation: 'friend',
  }),
  defineDriver('long_way', 'Toyota Hilux', 5),
  defineDriver('mate2go', 'Peugeot 208', 4, {
    club: 'Rambla Cruisers',
    relation: 'friend',
  }),
  defineDriver('b_roads', 'Suzuki Swift', 4, { club: 'Prado Classics' }),
  defineDriver('low_beam', 'Volvo XC40', 3, {
    relation: 'friend',
    isHidden: true,
  }),
  defineDriver('valentina', 'Chevrolet Onix', 3, { club: 'Rambla Cruisers' }),
  defineDriver('el_fusca', 'Volkswagen Beetle', 2, { club: 'Prado Classics' }),
  defineDriver('playa_brava', 'Jeep Renegade', 3, { cityId: MALDONADO_ID }),
  defineDriver('termas', 'Fiat Strada', 2, { cityId: SALTO_ID }),
  defineDriver('obelisco', 'Fiat Cronos', 5, {
    cityId: BUENOS_AIRES_ID,
    club: 'Costanera Norte',
  }),
  defineDriver('ruta_cuarenta', 'Ford Ranger', 4, {
    cityId: BUENOS_AIRES_ID,
    club: 'Costanera Norte',
  }),
  defineDriver('milonga', 'Toyota Corolla', 3, { cityId: BUENOS_AIRES_ID }),
  defineDriver('chimarrao', 'Hyundai HB20', 4, { cityId: PORTO_ALEGRE_ID }),
  defineDriver('gran_via', 'Cupra Formentor', 4, {
    cityId: MADRID_ID,
    club: 'Los de la M-30',
  }),
  defineDriver('rotonda', 'SEAT Ibiza', 3, {
    cityId: MADRID_ID,
    club: 'Los de la M-30',
  }),
  defineDriver('sete_colinas', 'Dacia Sandero', 3, { cityId: LISBON_ID }),
  defineDriver('vltava', 'Škoda Fabia', 3, {
    cityId: PRAGUE_ID,
    relation: 'friend',
  }),
  defineDriver('kilowatt', 'Tesla Model Y', 3, { cityId: PRAGUE_ID }),
];
