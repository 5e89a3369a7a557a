import { COLORS, FONT_FAMILY } from './theme';

export const FONT_WEIGHTS = [400, 600, 700];

const FONT_FACES = FONT_WEIGHTS.map(
  weight =>
    `@font-face { font-family: Barlow; font-weight: ${weight}; font-display: swap; src: url(fonts/barlow-${weight}.woff2) }`,
).join('\n');

export const PAGE_STYLES = `${FONT_FACES}
* { box-sizing: border-box; margin: 0 }
body { display: flex; flex-direction: column; max-width: 1040px; min-height: 100vh; margin: 0 auto; padding: 0 20px;
  background: ${COLORS.background}; color: ${COLORS.textSecondary}; font: 400 1.0625rem/1.55 ${FONT_FAMILY}; overflow-wrap: break-word }
main { flex: 1 }
h1, h2, label, strong { color: ${COLORS.textPrimary}; font-weight: 600 }
h1 { font-size: clamp(2.125rem, 6vw, 3.25rem); font-weight: 700; line-height: 1.08; text-wrap: balance }
h2 { font-size: 1.1875rem; line-height: 1.3 }
a { color: ${COLORS.accent}; text-underline-offset: 3px }
.email { display: inline-block; max-width: 100% }
:focus-visible { outline: 2px solid ${COLORS.accent}; outline-offset: 2px }

header, footer { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 24px; padding: 16px 0 }
header > *, footer a { display: inline-flex; align-items: center; gap: 10px; min-height: 44px; text-decoration: none }
.brand { color: ${COLORS.textPrimary}; font-size: 1.375rem; font-weight: 700 }
.brand svg { width: 30px }
.language { padding: 0 18px; border: 1px solid ${COLORS.border}; border-radius: 22px; background: ${COLORS.surface};
  color: ${COLORS.textPrimary}; font-size: .9375rem; font-weight: 600 }
footer { margin-top: 48px; border-top: 1px solid ${COLORS.border}; font-size: .9375rem }
footer nav { display: flex; flex-wrap: wrap; gap: 0 24px }
nav a { color: ${COLORS.textSecondary}; text-decoration: none }
nav a:hover, nav a[aria-current] { color: ${COLORS.textPrimary} }

.hero, .columns, .document { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px }
.hero { align-items: center; padding: 16px 0 28px }
.hero h1 { margin: 8px 0 16px }
.hero h1 + p { font-size: 1.1875rem }
.artwork { order: -1; width: 100%; max-height: 230px; margin: -32px 0 -24px }
.label { color: ${COLORS.accent}; font-size: .8125rem; font-weight: 600; letter-spacing: .08em; text-transform: uppercase }
.caption { color: ${COLORS.textMuted}; font-size: .9375rem }
.hero .caption { margin-top: 12px }
.card { padding: 20px; border: 1px solid ${COLORS.border}; border-radius: 20px; background: ${COLORS.surface} }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 12px }
.highlight { display: flex; align-items: flex-start; gap: 16px; font-size: 1rem }
.highlight h2 { margin-bottom: 4px }
.badge { flex: none; width: 48px }
ul { display: grid; gap: 10px; padding: 0; list-style: none }
li { position: relative; padding-left: 22px }
li::before { content: ''; position: absolute; top: .5em; left: 0; width: 10px; height: 11.5px; background: var(--bullet-color, ${COLORS.accent});
  clip-path: polygon(50% 0, 100% 25%, 100% 75%, 50% 100%, 0 75%, 0 25%) }

.document nav { display: none }
.document section { padding-top: 36px }
.document h2 { font-size: 1.5rem }

input, .button { width: 100%; min-height: 52px; font: inherit }
input { padding: 0 16px; border: 1px solid ${COLORS.textMuted}; border-radius: 12px; background: ${COLORS.background}; color: ${COLORS.textPrimary} }
input:focus-visible { outline-offset: -1px }
input[aria-invalid] { border-color: ${COLORS.error}; outline-color: ${COLORS.error} }
label { display: block; margin: 4px 0 6px; font-size: .9375rem }
.error { margin-top: 6px; color: ${COLORS.error}; font-size: .9375rem }
.button { display: grid; place-items: center; margin-top: 4px; padding: 8px 24px; border: 0; border-radius: 26px; background: ${COLORS.accent};
  color: ${COLORS.textOnAccent}; font-weight: 700; text-decoration: none; cursor: pointer }
.button:hover { filter: brightness(1.1) }
.button:active { transform: scale(.98) }
.destructive { background: ${COLORS.error} }
.secondary { background: ${COLORS.surfaceRaised}; color: ${COLORS.textPrimary} }
.facts { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; font-size: .9375rem }
.facts span { padding: 5px 14px; border: 1px solid ${COLORS.border}; border-radius: 18px; background: ${COLORS.surface} }
.actions { max-width: 440px; margin-top: 24px }
.stores { display: flex; gap: 8px; margin-top: 8px }
.stores .button { padding-inline: 8px }
.message { max-width: 460px; margin: 10vh auto 0; justify-items: center; gap: 16px; text-align: center }
.message .badge { width: 96px; margin-bottom: 8px }
.message h1 { font-size: 2rem }

@media (min-width: 800px) {
  body { padding: 0 32px }
  .hero { grid-template-columns: 6fr 5fr; padding: 32px 0 40px }
  .artwork { order: 0; max-height: none }
  .columns { grid-template-columns: none; grid-auto-columns: minmax(0, 1fr); grid-auto-flow: column; gap: 16px }
  .columns > .stack:not(.card) { gap: 16px }
  .columns > form { align-self: start }
  .card { padding: 24px }
  .highlight { flex-direction: column }
  .document { grid-template-columns: 1fr 2fr; gap: 8px; margin-top: 24px }
  .document nav { position: sticky; top: 0; display: grid; align-self: start; gap: 10px; padding: 42px 32px 0 0; font-size: 1rem }
}

@media print {
  * { background: none !important; color: #000 !important }
  .artwork, .language { display: none }
}`;
