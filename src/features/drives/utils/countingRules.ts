import type { StatisticSectionName } from './statisticItems';

/** SVG paths in a square of DIAGRAM_SIZE units. */
export interface RuleDiagram {
  countedPath: string;
  ignoredPath: string;
}

export const DIAGRAM_SIZE = 72;

/** Turns, lane changes and distance show a road from above, and the others a chart. */
export const RULE_DIAGRAMS = {
  gainAndLoss: {
    countedPath: 'M28 52 C37 52 37 19 45 19 S53 52 63 52',
    ignoredPath: 'M9 52 q2.5 -7 5 -2 t5 0 t5 0 t4 2',
  },
  grade: {
    countedPath: 'M29 46 L43 26',
    ignoredPath: 'M9 56 Q23 55 29 46 L43 26 Q49 17 63 16',
  },
  highestPoint: {
    countedPath: 'M9 55 C30 55 35 27 47 27 Q55 27 63 40',
    ignoredPath: 'M16 54 L20 14 L24 49',
  },
  distance: {
    countedPath: 'M11 61 C11 46 22 55 27 45 M45 27 C50 17 61 26 61 11',
    ignoredPath: 'M31.5 40.5 l2 -2 m5 -5 l2 -2',
  },
  averageSpeed: {
    countedPath: 'M9 24 C23 20 19 42 26 52 M46 52 C53 42 49 16 63 20',
    ignoredPath: 'M26 52 H46',
  },
  topSpeed: {
    countedPath: 'M40 28 H56',
    ignoredPath: 'M9 57 L17 49 L21 13 L25 42 Q35 28 40 28 H56 Q60 28 63 37',
  },
  stops: {
    countedPath: 'M39 52 H56',
    ignoredPath: 'M9 22 Q14 24 17 52 Q21 20 27 20 T39 52 H56 Q60 44 63 26',
  },
  turns: {
    countedPath: 'M36 61 V43 Q36 32 47 32 H62 M56 26 L62 32 L56 38',
    ignoredPath: 'M15 61 Q15 32 27 11 M19 14 L27 11 L29 19',
  },
  brakes: {
    countedPath: 'M20 19 C25 19 25 55 31 55',
    ignoredPath: 'M9 19 H20 C36 19 47 52 63 55',
  },
  laneChanges: {
    countedPath: 'M41 61 V48 C41 38 56 38 56 28 V11 M50 17 L56 11 L62 17',
    ignoredPath: 'M12 61 C12 40 27 36 27 11 M21 17 L27 11 L32 17',
  },
} satisfies Record<string, RuleDiagram>;

export type CountingRuleName = keyof typeof RULE_DIAGRAMS;

export const SECTION_RULES: Record<StatisticSectionName, CountingRuleName[]> = {
  elevation: ['gainAndLoss', 'grade', 'highestPoint'],
  pace: ['averageSpeed', 'topSpeed', 'stops', 'distance'],
  handling: ['turns', 'brakes', 'laneChanges'],
};
