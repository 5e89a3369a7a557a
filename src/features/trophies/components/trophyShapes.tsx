import { Circle, Path } from 'react-native-svg';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';

// Each component draws on the face of a `Medal`.

const SKYLINE_PATH =
  'M18.4 84V78H27V72H37V82H43V76H52V69H66V80H72V73H83V81H90V76H101.6V84L60 108Z';
const WINDOWS_PATH = [
  '55 73',
  '61 73',
  '55 81',
  '61 89',
  '30.5 76',
  '46 80',
  '46 88',
  '76 77',
  '76 85',
]
  .map(corner => `M${corner}h3v4h-3Z`)
  .join('');
const CROWN_PATH =
  'M41 56L36 37L50 45L60 29L70 45L84 37L79 56ZM41 59H79V63H41Z';
const JEWELS_PATH =
  createHexagonPath(35.5, 34.5, 3.4) +
  createHexagonPath(60, 26, 4) +
  createHexagonPath(84.5, 34.5, 3.4);

export function CrownAboveSkyline() {
  return (
    <>
      <Path d={SKYLINE_PATH} fill="currentColor" fillOpacity={0.4} />
      <Path d={WINDOWS_PATH} fill="currentColor" />
      <Path d={CROWN_PATH} />
      <Path d={JEWELS_PATH} />
    </>
  );
}

const OUTER_STEPS_PATH = 'M25 71H47V100.5L25 87.8ZM73 78H95V87.8L73 100.5Z';
const TOP_STEP_PATH = 'M48.5 60H71.5V101.4L60 108L48.5 101.4Z';
const STAR_PATH =
  'M0 -15L4.1 -5.7L14.3 -4.6L6.7 2.2L8.8 12.1L0 7L-8.8 12.1L-6.7 2.2L-14.3 -4.6L-4.1 -5.7Z';

export function StarsAbovePodium() {
  return (
    <>
      <Path d={OUTER_STEPS_PATH} fill="currentColor" fillOpacity={0.4} />
      <Path d={TOP_STEP_PATH} fill="currentColor" fillOpacity={0.65} />
      <Path d="M25 71h22v3h-22ZM48.5 60h23v3h-23ZM73 78h22v3h-22Z" />
      <Path d={STAR_PATH} transform="translate(60 42)" />
      <Path d={STAR_PATH} transform="translate(36 59) scale(0.62)" />
      <Path d={STAR_PATH} transform="translate(84 66) scale(0.62)" />
    </>
  );
}

const LAND_CELL_RADIUS = 3.3;

/** The continents around the Atlantic. A character is half a cell wide. */
const LAND_ROWS = [
  '      # # #     #      ',
  '     # # # #   # #     ',
  '    # # # #     # #    ',
  '     # # #             ',
  '      #       # # #    ',
  '       #     # # # #   ',
  '        # #   # # # #  ',
  '       # # #     # #   ',
  '        # #     # #    ',
  '         # #     #     ',
  '        #              ',
];

const LAND_PATH = LAND_ROWS.flatMap((row, rowIndex) =>
  [...row].map((character, columnIndex) =>
    character === '#'
      ? createHexagonPath(
          60 +
            ((columnIndex - (row.length - 1) / 2) *
              Math.sqrt(3) *
              LAND_CELL_RADIUS) /
              2,
          60 + (rowIndex - (LAND_ROWS.length - 1) / 2) * 1.5 * LAND_CELL_RADIUS,
          0.9 * LAND_CELL_RADIUS,
        )
      : '',
  ),
).join('');

export function Globe() {
  return (
    <>
      <Circle
        cx={60}
        cy={60}
        r={33}
        fill="currentColor"
        fillOpacity={0.14}
        stroke="currentColor"
        strokeWidth={2}
      />
      <Path
        d="M27 60H93M60 27A17 33 0 0 0 60 93A17 33 0 0 0 60 27"
        fill="none"
        stroke="currentColor"
        strokeOpacity={0.3}
      />
      <Path d={LAND_PATH} />
    </>
  );
}
