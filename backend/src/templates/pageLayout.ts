import escapeHtml from 'escape-html';
import { PAGE_NAMES, type Language, type PageName } from '../../../common/api';
import { LOGO_SVG, renderBadge, type Badge } from './artwork';
import { PAGE_STYLES } from './pageStyles';

export interface PageContext {
  language: Language;
  supportEmail: string;
}

interface PageContent {
  title: string;
  /** The page's relative URL without `language`. If it is set, the page links to its translation. */
  path?: string;
  /** The summary that a messenger shows beside a link to the page. */
  description?: string;
  html: string;
}

export const PAGE_TITLES: Record<Language, Record<PageName, string>> = {
  en: {
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    'delete-account': 'Delete account',
  },
  es: {
    privacy: 'Política de privacidad',
    terms: 'Condiciones de uso',
    'delete-account': 'Eliminar cuenta',
  },
};

const TRANSLATIONS = {
  en: { language: 'es', label: 'Español' },
  es: { language: 'en', label: 'English' },
} as const;

/** Returns a relative URL, which also works behind a proxy that adds a path prefix. */
export function getPageUrl(path: string, language: Language): string {
  return `${path}${path.includes('?') ? '&' : '?'}language=${language}`;
}

/** Escapes `text`, and turns `{email}` into the contact link and `**words**` into bold type. */
export function renderText(page: PageContext, text: string): string {
  const email = escapeHtml(page.supportEmail);
  // The span prevents a line break inside the address or before its period.
  return escapeHtml(text)
    .replace(/\*\*(.+?)\*\*/g, '<strong>$1</strong>')
    .replace(
      /\{email\}(\.?)/g,
      (_match, period: string) =>
        `<span class="email"><a href="mailto:${email}">${email}</a>${period}</span>`,
    );
}

export function renderList(page: PageContext, items: string[]): string {
  return `<ul>${items.map(item => `<li>${renderText(page, item)}</li>`).join('')}</ul>`;
}

/** Renders a row of cards. `badges` has one entry per highlight. */
export function renderHighlights(
  highlights: { title: string; text: string }[],
  badges: Badge[],
): string {
  const cards = highlights.map(
    (
      { title, text },
      index,
    ) => `<div class="card highlight">${renderBadge(badges[index]!)}
<div><h2>${escapeHtml(title)}</h2><p>${escapeHtml(text)}</p></div></div>`,
  );
  return `<div class="columns">${cards.join('')}</div>`;
}

function renderPreviewTags(title: string, description: string): string {
  return Object.entries({ site_name: 'Hexmile', title, description })
    .map(
      ([name, content]) =>
        `<meta property="og:${name}" content="${escapeHtml(content)}">`,
    )
    .join('');
}

function renderTranslationLink(
  path: string,
  currentLanguage: Language,
): string {
  const { language, label } = TRANSLATIONS[currentLanguage];
  return `<a class="language" lang="${language}" hreflang="${language}" href="${escapeHtml(getPageUrl(path, language))}">${label}</a>`;
}

/** Renders a page whose path has one segment, as its relative URLs require. */
export function renderPage(
  page: PageContext,
  { title, path, description, html }: PageContent,
): string {
  const { language } = page;
  const links = PAGE_NAMES.map(
    target =>
      `<a href="${getPageUrl(target, language)}"${target === path ? ' aria-current="page"' : ''}>${PAGE_TITLES[language][target]}</a>`,
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${escapeHtml(title)} · Hexmile</title>
${description ? renderPreviewTags(title, description) : ''}
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
<style>${PAGE_STYLES}</style>
</head>
<body>
<header>
<span class="brand">${LOGO_SVG}Hexmile</span>
${path ? renderTranslationLink(path, language) : ''}
</header>
<main>${html}</main>
<footer><nav>${links.join('')}</nav>${renderText(page, '{email}')}</footer>
</body>
</html>
`;
}

/** Renders a page with one centred message, followed by `actionHtml`. */
export function renderMessagePage(
  page: PageContext,
  badge: Badge,
  { title, message }: { title: string; message: string },
  actionHtml = '',
): string {
  const html = `<div class="stack message">
${renderBadge(badge)}<h1>${escapeHtml(title)}</h1><p>${renderText(page, message)}</p>${actionHtml}
</div>`;
  return renderPage(page, { title, html });
}
