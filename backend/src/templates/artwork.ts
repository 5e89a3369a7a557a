import escapeHtml from 'escape-html';
import {
  LOGO_HEXAGON_PATH,
  LOGO_ROAD_PATH,
  LOGO_VIEW_BOX_SIZE,
} from '../../../common/logo';
import { getInitials } from '../../../common/text';
import { COLORS, type ColorName } from './theme';

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" aria-hidden="true" viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}">
<path d="${LOGO_HEXAGON_PATH}" fill="${COLORS.accent}"/><path d="${LOGO_ROAD_PATH}" fill="${COLORS.background}"/>
</svg>`;

/** Stroked paths around the origin, within a radius of 10. */
const ICON_PATHS = {
  alert: 'M0-7v8M0 6.5v.5',
  check: 'M-7 0l5 5 9-10',
  clock: 'M0-8a8 8 0 1 0 .01 0M0-4v4l3 2',
  flag: 'M-6 8V-8H7l-3 4 3 4H-6',
  hexagon: 'M0-8l7 4v8L0 8l-7-4v-8z',
  lock: 'M-6.5-1.5h13V8h-13zM-4-1.5v-3a4 4 0 0 1 8 0v3',
  mail: 'M-8.5-6h17V6h-17zM-8-5l8 6 8-6',
  people:
    'M-2.5-7.5a3.3 3.3 0 1 0 .01 0M-9 7.5c0-7 13-7 13 0M4.5-7a3.2 3.2 0 0 1 0 6M6.5 3c1.5.8 2.5 2.3 2.5 4.5',
  prohibited: 'M0-8a8 8 0 1 0 .01 0M-5.5 5.5l11-11',
  wheel: 'M0-8.5a8.5 8.5 0 1 0 .01 0M-8-1.5H8M0-1.5V8',
};

export interface Badge {
  icon: keyof typeof ICON_PATHS;
  color: ColorName;
}

export function renderBadge({ icon, color }: Badge): string {
  return `<svg class="badge" aria-hidden="true" viewBox="-24 -24 48 48" fill="none" stroke="${COLORS[color]}" stroke-linecap="round" stroke-linejoin="round">
<path d="M0-23l20 11.5v23L0 23l-20-11.5v-23z" fill="${COLORS[color]}" fill-opacity=".16" stroke-width="1.5"/>
<path d="${ICON_PATHS[icon]}" stroke-width="2"/>
</svg>`;
}

/** A cell 42 wide and 48 high around the current point. Rows of cells are 36 apart. */
const CELL_PATH = 'm0-24l21 12v24l-21 12l-21-12v-24z';
const CLAIMED_CELL_CENTERS = [
  '126 216',
  '168 216',
  '189 180',
  '210 144',
  '252 144',
  '294 144',
  '315 108',
];
const ROUTE_PATH =
  'M63 258C84 258 96 216 126 216H150C196 216 184 144 228 144H270C322 144 306 72 378 72';

/** Draws `content` over a lattice that fades out. */
function renderArtwork(content: string): string {
  return `<svg class="artwork" aria-hidden="true" viewBox="0 0 440 330" fill="none" stroke="${COLORS.accent}" stroke-linecap="round" stroke-linejoin="round">
<pattern id="lattice" width="42" height="72" patternUnits="userSpaceOnUse">
  <path d="M21 36${CELL_PATH}M21 0v12M21 60v12" stroke-opacity=".3"/>
</pattern>
<radialGradient id="fade"><stop offset=".3" stop-color="#fff"/><stop offset="1"/></radialGradient>
<mask id="vignette"><rect width="440" height="330" fill="url(#fade)" stroke="none"/></mask>
<rect width="440" height="330" fill="url(#lattice)" stroke="none" mask="url(#vignette)"/>
${content}
</svg>`;
}

function renderRoute(
  routePath: string,
  cellCenters: string[],
  color: ColorName,
): string {
  return `<g stroke="${COLORS[color]}">
<path d="${cellCenters.map(center => `M${center}${CELL_PATH}`).join('')}" fill="${COLORS[color]}" fill-opacity=".2" stroke-opacity=".75" stroke-width="1.5"/>
<path d="${routePath}" stroke="${COLORS.background}" stroke-width="10"/>
<path d="${routePath}" stroke-width="5"/>
</g>`;
}

function renderRouteStart(x: number, y: number): string {
  return `<circle cx="${x}" cy="${y}" r="7" fill="${COLORS.background}" stroke="${COLORS.textPrimary}" stroke-width="3.5"/>`;
}

/** A route over the lattice, whose two ends claim no cell. */
export const ROUTE_SVG =
  renderArtwork(`${renderRoute(ROUTE_PATH, CLAIMED_CELL_CENTERS, 'accent')}
${renderRouteStart(63, 258)}
<circle cx="378" cy="72" r="9" fill="${COLORS.textPrimary}" stroke="${COLORS.background}" stroke-width="2.5"/>`);

const AVATAR_PATH = 'M0-50l43 25v50L0 50l-43-25v-50z';

/** Shows the initials of `name`, or a steering wheel for null. */
function renderAvatar(
  center: string,
  name: string | null,
  color: ColorName,
): string {
  const symbol =
    name === null
      ? `<path d="${ICON_PATHS.wheel}" transform="scale(2.2)" stroke-width="1.8"/>`
      : `<text y="12" fill="${COLORS[color]}" stroke="none" font-size="34" font-weight="700" text-anchor="middle">${escapeHtml(getInitials(name))}</text>`;
  return `<g transform="translate(${center})" stroke="${COLORS[color]}">
<path d="${AVATAR_PATH}" fill="${COLORS.background}" stroke="${COLORS.background}" stroke-width="12"/>
<path d="${AVATAR_PATH}" fill="${COLORS[color]}" fill-opacity=".18" stroke-width="3"/>${symbol}
</g>`;
}

/** Two routes that end side by side: the visitor's, and the inviter's in `color`. */
export function renderInvitationArtwork(
  inviterName: string | null,
  color: ColorName,
): string {
  const leftCellCenters = ['63 252', '84 216', '126 216', '147 180'];
  const rightCellCenters = ['378 216', '336 216', '315 180', '294 144'];
  return renderArtwork(
    [
      renderRoute(
        'M63 252C72 226 84 216 106 216S147 208 147 170V130',
        leftCellCenters,
        'accent',
      ),
      renderRouteStart(63, 252),
      renderRoute(
        'M378 216H356C316 216 320 176 294 144',
        rightCellCenters,
        color,
      ),
      renderRouteStart(378, 216),
      renderAvatar('158 120', null, 'accent'),
      renderAvatar('282 120', inviterName, color),
    ].join('\n'),
  );
}
