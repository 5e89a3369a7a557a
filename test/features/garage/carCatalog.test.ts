import fc from 'fast-check';
import { listCarModels } from '../../../backend/src/catalog/carCatalog';
import modelsByBodyStyle from '../../../src/features/garage/constants/modelsByBodyStyle.json';
import { createCarSearch } from '../../../src/features/garage/utils/createCarSearch';
import { getBodyStyle } from '../../../src/features/garage/utils/getBodyStyle';
import { formatCarName } from '../../../src/shared/utils/drivers';

const cars = listCarModels();

describe('createCarSearch', () => {
  const searchCars = createCarSearch(cars);

  it.each([
    ['skoda oct', 'Škoda Octavia'],
    ['f150', 'Ford F-150'],
    ['vw golf', 'Volkswagen Golf'],
    ['golf', 'Volkswagen Golf'],
    ['vw glof', 'Volkswagen Golf'],
    ['toyta corola', 'Toyota Corolla'],
    ['kamry', 'Toyota Camry'],
    ['crv', 'Honda CR-V'],
    ['rav 4', 'Toyota RAV4'],
    ['mazda3', 'Mazda 3'],
    ['landrover defender', 'Land Rover Defender'],
    ['2015 civic honda', 'Honda Civic'],
  ])('finds %j as the %s', (query, expectedName) => {
    expect(searchCars(query).map(formatCarName)[0]).toBe(expectedName);
  });

  it.each(['', ' - ', '🚗', 'zeppelin', '(.*)+['])(
    'finds nothing for %j',
    query => {
      expect(searchCars(query)).toEqual([]);
    },
  );

  it('lists the models of a make in catalogue order', () => {
    expect(searchCars('dacia')).toEqual(
      cars.filter(car => car.make === 'Dacia'),
    );
  });

  it('ranks a car first for its name, regardless of case, spacing and Unicode form', () => {
    fc.assert(
      fc.property(fc.constantFrom(...cars), car => {
        const query = ` ${car.make}\u00a0 ${car.model} `
          .toUpperCase()
          .normalize('NFD');
        expect(searchCars(query)[0]).toBe(car);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('getBodyStyle', () => {
  it.each([
    ['Ford', 'F-150', 'pickup'],
    ['Toyota', 'Corolla Cross', 'suv'],
    ['Toyota', 'Corolla', 'sedan'],
    ['Unknown', 'Golf', 'sedan'],
  ])('draws the %s %s as a %s', (make, model, expectedStyle) => {
    expect(getBodyStyle({ make, model })).toBe(expectedStyle);
  });

  it('lists only catalogue models, each once', () => {
    const unlistedNames = new Set(cars.map(formatCarName));
    const invalidNames = Object.values(modelsByBodyStyle)
      .flatMap(modelsByMake => Object.entries(modelsByMake))
      .flatMap(([make, models]) =>
        models.split(', ').map(model => `${make} ${model}`),
      )
      .filter(name => !unlistedNames.delete(name));

    expect(invalidNames).toEqual([]);
  });
});
