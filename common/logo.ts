export const LOGO_VIEW_BOX_SIZE = 100;

/** A filled path: a pointy-top hexagon with rounded corners, centred in the view box. */
export const LOGO_HEXAGON_PATH =
  'M45 2.9Q50 0 55 2.9L88.3 22.1Q93.3 25 93.3 30.8V69.2Q93.3 75 88.3 77.9L55 97.1Q50 100 45 97.1L11.7 77.9Q6.7 75 6.7 69.2V30.8Q6.7 25 11.7 22.1Z';

/** A filled path, drawn over the hexagon in the background colour. It overlaps the lower left edge. */
export const LOGO_ROAD_PATH =
  'M27 87.4C22 68 35 60 47 53.5C56 48.6 62 45 62 39.5C62 33.5 55 30.5 44 30.5A3.5 3.5 0 0 1 44 23.5C62 23 75 28 75 40.5C75 52 65 58 57 64C48 70.8 42 79 45 97.8Z';
