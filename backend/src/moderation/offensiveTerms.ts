// The lists in this file are model-labelled corrections to those of the two libraries. In a
// pattern, `|` is a word boundary and `[s]` is optional.
import spanishWords from 'naughty-words/es.json';
import { DataSet, englishDataset } from 'obscenity';

/** Entries of the English data set that are common names or Spanish words. */
const ORDINARY_ENGLISH_ENTRIES = ['abeed', 'abo', 'kike', 'negro', 'scat'];

/** Entries of the Spanish list that are common names or harmless words. */
const ORDINARY_SPANISH_ENTRIES =
  'asno concha heroína infierno maciza maldito martillo orina pis travesti trio'.split(
    ' ',
  );

const ADDITIONAL_ENGLISH_PATTERNS = `
  asshole bitch cocksuck cunt dumbass faggot fatass fuck fvck nigger nigga phuck hitler neonazi
  pedophil paedophil towelhead raghead wetback |beaner[s]| |milf[s]| |kys| |kkk| biatch
  jackass`;

const ADDITIONAL_SPANISH_PATTERNS = `
  |boluda| |boludo[s]| cabrona[s]| cabrones| chingada |chingar| chupame chupala| chupapija
  |cojones| comepolla conchatumadre conchetumare conchuda conchudo |culero[s]| |culia[d]o[s]|
  estupida estupido gilipolla |hdp| hijueputa |joder| |jodete| malparid mamahuevo mamaguevo
  mamapinga maricon mierda mongolico |muerete |pajera[s]| pedofil pelotuda pelotudo pendej
  |pene[s]| |pija[s]| |polla[s]| |perra[s]| puta[s]| |putazo |puto[s]| |puton[a]| |putit
  putamadre |sorete subnormal sudaca |tetas| violador |zorra[s]|`;

const ADDITIONAL_PHRASES = [
  'chinga a tu madre',
  'chinga tu madre',
  'gas the jew',
  'kill all',
  'kill yourself',
  'ku klux',
  'la concha de tu',
  'muerte a los',
  'sieg heil',
  'te voy a matar',
  'white power',
];

export const ENGLISH_DATA_SET = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) =>
    ORDINARY_ENGLISH_ENTRIES.includes(metadata!.originalWord),
  );

/** A word or phrase matches only as a whole, and a phrase also matches without its spaces. */
function createPhrasePatterns(phrase: string): string[] {
  const wholePattern = `|${phrase}[s]|`;
  return phrase.includes(' ')
    ? [wholePattern, phrase.replaceAll(' ', '')]
    : [wholePattern];
}

/** The Spanish terms, and the English ones that ENGLISH_DATA_SET lacks or finds only at a word's edge. */
export const ADDITIONAL_PATTERNS = [
  ...[...spanishWords, ...ADDITIONAL_PHRASES]
    .filter(phrase => !ORDINARY_SPANISH_ENTRIES.includes(phrase.toLowerCase()))
    .flatMap(createPhrasePatterns),
  ...(ADDITIONAL_ENGLISH_PATTERNS + ADDITIONAL_SPANISH_PATTERNS)
    .trim()
    .split(/\s+/),
];

/** Text inside which ADDITIONAL_PATTERNS do not match. */
export const ADDITIONAL_EXCEPTIONS = [
  'computa',
  'disputa',
  'scunthorpe',
  'snigger',
];

/** Regular expressions for the ordinary words and names that ENGLISH_DATA_SET matches. */
const ORDINARY_WORDS = `
  ann?al[aeiouy].* .*[ahjm]anus anus[hiku].* ass[eimoy][^s].* .*bich cockpit cum[aehmpn].*
  dick(ens|erson|e?y|ie?|inson|son) fag(an|er|io|u).* fk fu fuk[su].+ g[ey]orgy .*ngga pissarro
  porn(chai|pimol|thip|tip) pussycat raper[ao]s? rapel retarder semen[eiko].*
  (.*[ks]|har|bh(oo|u))shit shital shii?take slut[sz]k.* wankel`;

export const ORDINARY_WORD_PATTERN = new RegExp(
  `^(${ORDINARY_WORDS.trim().split(/\s+/).join('|')})$`,
);

/** Names in which an offensive word is ordinary only because of its position. */
export const ORDINARY_PHRASE_PATTERN =
  /^dick\b(?!.?(head|face|suck|lick|pics?\b|rider))|moby ?dick|van ?dyke/gi;
