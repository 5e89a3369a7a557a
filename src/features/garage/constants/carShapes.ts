import type { BodyStyle } from '../utils/getBodyStyle';

/** A side view that faces right, centred in CAR_VIEW_WIDTH and standing on GROUND_Y. */
export interface CarShape {
  bodyPath: string;
  windowPath: string;
  pillarPath: string;
  /** Door seams. */
  seamPath: string;
  /** Door handles and roof rails. */
  trimPath: string;
  /** The flank below the shoulder line. It is clipped to the body. */
  shadePath: string;
  /** Sills, grille and bumper inserts. They are clipped to the body. */
  claddingPath: string;
  headlightPath: string;
  tailLightPath: string;
  mirror: { x: number; y: number };
  axleXs: [rear: number, front: number];
  wheelRadius: number;
}

export const CAR_VIEW_WIDTH = 400;
export const GROUND_Y = 140;

export const CAR_SHAPES: Record<BodyStyle, CarShape> = {
  sedan: {
    bodyPath:
      'M46 122C36 120 31 114 30 104L32 90C33 84 34 79 33 72L60 69C84 57 108 46 140 43C165 40 195 41 213 44C232 48 254 62 272 71C305 73 340 79 358 87C366 90 370 95 370 103L369 116C371 123 366 126 358 126H80Z',
    windowPath:
      'M90 68C108 57 124 50 146 48C168 46 194 46 209 49C226 53 242 64 255 75L108 72Z',
    pillarPath: 'M174 46L179 74M122 52L120 73',
    seamPath:
      'M179 74C182 90 182 104 180 119M258 76C264 90 264 106 260 119M112 73C116 82 134 92 140 119',
    trimPath: 'M127 83h12M189 85h12',
    shadePath: 'M20 80C120 74 240 78 380 94V140H20Z',
    claddingPath:
      'M20 112L72 116L136 120H336L344 109L372 106V118L350 122L340 130H20Z',
    headlightPath: 'M332 87C344 87 356 90 365 94L366 98C354 98 340 94 332 87Z',
    tailLightPath: 'M33 79L66 80L56 86L32 87Z',
    mirror: { x: 240, y: 73 },
    axleXs: [102, 306],
    wheelRadius: 26,
  },
  hatchback: {
    bodyPath:
      'M66 123C56 121 52 115 52 106L54 92C54 84 56 77 60 72L80 49L75 43C110 37 170 35 200 40C222 44 246 60 266 70C294 73 320 79 336 87C344 91 348 97 348 104L347 116C349 123 344 126 336 126H90Z',
    windowPath:
      'M96 66L112 47C140 42 176 42 197 45C216 49 234 62 249 75L112 71Z',
    pillarPath: 'M164 42L168 74',
    seamPath:
      'M168 73C171 90 171 104 169 119M250 76C254 90 253 106 249 119M108 72C112 82 132 92 138 119',
    trimPath: 'M120 82h12M178 84h12',
    shadePath: 'M20 78C120 74 240 78 380 98V140H20Z',
    claddingPath:
      'M20 110L72 114L136 120H316L324 109L352 106V118L330 122L320 130H20Z',
    headlightPath: 'M310 85C322 86 334 90 343 95L344 99C332 98 318 93 310 85Z',
    tailLightPath: 'M59 74L86 77L78 84L55 84Z',
    mirror: { x: 234, y: 73 },
    axleXs: [102, 287],
    wheelRadius: 25,
  },
  coupe: {
    bodyPath:
      'M50 124C38 121 33 114 32 104L35 91L32 78L54 77C88 66 120 53 158 51C178 50 194 51 206 54C222 59 238 70 252 77C284 77 306 78 326 84C346 90 362 97 369 107L367 120L371 128H84Z',
    windowPath:
      'M112 73C128 63 144 57 162 56C178 55 192 56 202 59C214 63 226 72 236 81C190 81 146 79 112 73Z',
    pillarPath: 'M154 56L148 79',
    seamPath: 'M148 79C146 96 152 112 164 121M244 82C252 94 252 108 248 121',
    trimPath: 'M160 91h13',
    shadePath:
      'M20 90C70 76 120 76 160 86C220 90 270 82 310 85L380 112V140H20Z',
    claddingPath:
      'M20 110L72 117L136 122H332L342 113L372 112V122L346 125L340 132H20Z',
    headlightPath: 'M330 90C342 92 354 98 361 104C350 104 338 99 330 90Z',
    tailLightPath: 'M34 85L66 85L58 90L35 91Z',
    mirror: { x: 222, y: 80 },
    axleXs: [102, 296],
    wheelRadius: 26,
  },
  suv: {
    bodyPath:
      'M50 118C40 116 35 110 35 100L37 82C37 72 39 64 43 58L62 33L56 26C100 20 176 19 208 24C228 28 250 46 268 57C300 59 334 63 352 69C361 72 365 78 365 86L366 106C366 115 361 120 352 120H80Z',
    windowPath:
      'M66 54L84 33C120 27 178 26 204 30C220 34 238 48 251 61L104 58Z',
    pillarPath: 'M170 26L174 60M112 29L104 58',
    seamPath:
      'M174 60C177 78 177 96 175 112M254 62C260 78 260 96 256 112M104 59C108 72 134 80 142 112',
    trimPath: 'M118 71h13M185 73h13M92 20C124 17 164 16 192 19',
    shadePath: 'M20 66C120 62 240 66 380 78V140H20Z',
    claddingPath: 'M20 102L72 106L136 111H334L342 98L372 94V140H20Z',
    headlightPath: 'M326 71C340 71 354 74 363 78L364 83C350 83 336 79 326 71Z',
    tailLightPath: 'M41 62L76 65L68 72L38 72Z',
    mirror: { x: 236, y: 59 },
    axleXs: [102, 300],
    wheelRadius: 29,
  },
  pickup: {
    bodyPath:
      'M30 114C22 113 18 109 18 102V96L21 94V60C21 57 23 56 26 56H128L134 27C135 23 138 21 143 21C176 19 214 19 234 22C248 25 266 44 282 54C312 55 346 57 368 62C376 64 379 68 379 75V92L382 95V107C382 114 378 118 370 118H70Z',
    windowPath:
      'M143 56L147 28C176 26 212 26 230 28C242 32 256 46 267 60L200 58Z',
    pillarPath: 'M196 25L198 59',
    seamPath: 'M129 57V111M198 59V111M272 61C277 76 277 94 274 111M140 58V111',
    trimPath: 'M148 71h13M207 72h13M25 56H125',
    shadePath: 'M10 65H260L390 72V140H10Z',
    claddingPath: 'M10 96H44L52 110H350L356 95H390V140H10Z',
    headlightPath: 'M350 68L378 71V82H371L369 76L353 74Z',
    tailLightPath: 'M21 63H32L30 84H21Z',
    mirror: { x: 254, y: 57 },
    axleXs: [88, 318],
    wheelRadius: 30,
  },
  van: {
    bodyPath:
      'M44 123C35 122 31 117 31 108V78C32 58 36 38 42 24C44 19 49 17 56 17C120 14 200 14 240 18C262 21 290 48 310 62C330 66 348 72 359 80C366 85 369 92 369 101V115C369 122 365 125 357 125H80Z',
    windowPath:
      'M48 59L55 27C120 23 200 23 236 26C254 30 276 50 292 67L210 63Z',
    pillarPath: 'M208 23L211 64M124 23L123 62',
    seamPath:
      'M211 64V118M123 62C124 82 136 92 138 118M290 68C286 80 270 92 268 118',
    trimPath: 'M191 78h12M219 79h12',
    shadePath: 'M20 68C120 68 260 72 380 84V140H20Z',
    claddingPath:
      'M20 110L72 114L136 118H338L344 106L372 103V117L350 120L340 130H20Z',
    headlightPath: 'M332 77C344 78 356 83 364 88L366 94C352 92 340 86 332 77Z',
    tailLightPath: 'M32 66H42L41 90H31Z',
    mirror: { x: 276, y: 65 },
    axleXs: [98, 306],
    wheelRadius: 26,
  },
};
