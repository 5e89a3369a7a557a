import fc from 'fast-check';
import { loadCityTable } from '../../common/cities/cityTable';
import { listCarModels } from '../src/catalog/carCatalog';
import { profiles } from '../src/database/schema';
import { isOffensiveName } from '../src/moderation/nameFilter';
import { createClub } from './support/driverActions';
import { setUpTestServer } from './support/setUpTestServer';

async function selectOffensiveNames(names: string[]): Promise<string[]> {
  const results = await Promise.all(names.map(isOffensiveName));
  return names.filter((_name, index) => results[index]);
}

describe('isOffensiveName', () => {
  it.each([
    [
      'English insults',
      'fuck you Ana,Ana is a bitch,big dick,Dick head,Dick Pic,wanker,kill yourself',
    ],
    [
      'Spanish insults',
      'Ana puta,hijo de puta,gilipollas,pendeja,coño,Ana marica,concha de tu madre',
    ],
    ['regional insults', 'chinga a tu madre,putazo,sorete,chupapija'],
    ['threats and accusations', 'KKK,pedófilo,muérete Ana,te voy a matar'],
    ['calls to violence', 'kill all cyclists,GasTheJews,muerte a los taxis'],
    [
      'joined words',
      'anaisacunt,AnaEsPuta,ana_is_shit,hijodeputa,comemierda,xXniggerXx',
    ],
    ['appended digits', 'puta69,asshole99,Hitler88'],
    ['digits and symbols as letters', 'sh1t,sh!t,a$$hole,f*ck,m13rda,put4'],
    ['separated letters', 'f.u.c.k,p u t a,F_U_C_K'],
    ['repeated letters', 'fuuuck,putaaa'],
    ['lookalike letters', 'ｆｕｃｋ,fúck,fu\u0441k,cabron'],
    [
      'insults beside an exception',
      'Scunthorpe cunt,Fukuoka fuck,cumbitch,Dickens slut',
    ],
  ])('refuses %s', async (_description, nameList) => {
    const names = nameList.split(',');
    expect(await selectOffensiveNames(names)).toEqual(names);
  });

  it.each([
    [
      'English names',
      'Dick Van Dyke,Dick Pickett,Dickinson,Hancock,Cummings,Sexton,Nigel',
    ],
    [
      'Spanish names',
      'Analía99,Kike García,Concha Velasco,Vergara,Maricarmen,Penélope',
    ],
    [
      'other names',
      'Kinoshita,Harshit,Shital,Pornchai,Pissarro,Vodička,György,Bích Ngọc,Anushka,Fu,Nazir,Μιχαηλίδης',
    ],
    [
      'ordinary words',
      'Classic Cars,Wankel Club,Cockpit Crew,Cono Sur,Vehículos,Disputa',
    ],
    [
      'places with other words',
      'Penistone Drivers,FukuokaRider,scunthorpe united,Río Negro 4x4',
    ],
    ['numbers', 'Buick 455,Driver 455123'],
  ])('accepts %s', async (_description, nameList) => {
    expect(await selectOffensiveNames(nameList.split(','))).toEqual([]);
  });

  it('accepts every city of the city table', async () => {
    const { names } = await loadCityTable();
    expect(await selectOffensiveNames(names)).toEqual([]);
  });

  it('accepts every car of the catalogue', async () => {
    const names = listCarModels().map(({ make, model }) => `${make} ${model}`);
    expect(await selectOffensiveNames(names)).toEqual([]);
  });

  it('refuses a term in any letter case and with any invisible characters', async () => {
    const nameArbitrary = fc
      .constantFrom('fuck', 'whore', 'slut', 'puta', 'verga', 'coño')
      .chain(term =>
        fc.tuple(
          ...[...term].map(letter =>
            fc.constantFrom(
              letter,
              letter.toUpperCase(),
              `${letter}\u200b`,
              `${letter}\u00ad`,
            ),
          ),
        ),
      )
      .map(letters => `Ana ${letters.join('')}`);
    await fc.assert(
      fc.asyncProperty(nameArbitrary, async name => {
        expect(await isOffensiveName(name)).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('an offensive name', () => {
  const server = setUpTestServer();

  it('is refused for a new profile', async () => {
    await expect(server.createDriver('Ana puta')).rejects.toMatchObject({
      code: 'name_not_allowed',
      field: 'displayName',
    });
  });

  it('is refused for an existing profile', async () => {
    const hana = await server.createDriver('hana');
    await expect(
      hana.updateProfile({ displayName: 'Ana puta' }),
    ).rejects.toThrow('name_not_allowed');
  });

  it('does not prevent saving other fields if it is already stored', async () => {
    const hana = await server.createDriver('hana');
    await server.context.database
      .update(profiles)
      .set({ displayName: 'Ana puta' });
    expect(
      await hana.updateProfile({ displayName: 'Ana puta', hidePublic: true }),
    ).toMatchObject({ hidePublic: true });
  });

  it('is refused for a new club', async () => {
    const hana = await server.createDriver('hana');
    await expect(
      createClub(hana, [], { name: 'Shit Drivers' }),
    ).rejects.toThrow(/name_not_allowed.+"field":"name"/);
  });

  it('is refused for an existing club', async () => {
    const hana = await server.createDriver('hana');
    const request = {
      ...(await createClub(hana)),
      body: { name: 'Shit Drivers' },
    };
    expect(await hana.getRouteError('renameClub', request)).toMatchObject({
      code: 'name_not_allowed',
    });
  });
});
