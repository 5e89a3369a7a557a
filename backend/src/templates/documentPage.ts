import escapeHtml from 'escape-html';
import { ROUTE_SVG, type Badge } from './artwork';
import {
  PAGE_TITLES,
  renderHighlights,
  renderList,
  renderPage,
  renderText,
  type PageContext,
} from './pageLayout';
import type { DocumentText } from './text/documentText';
import { PRIVACY_TEXT } from './text/privacyText';
import { TERMS_TEXT } from './text/termsText';

const DOCUMENTS = { privacy: PRIVACY_TEXT, terms: TERMS_TEXT };
type DocumentName = keyof typeof DOCUMENTS;

const HIGHLIGHT_BADGES: Record<DocumentName, Badge[]> = {
  privacy: [
    { icon: 'lock', color: 'success' },
    { icon: 'hexagon', color: 'accent' },
    { icon: 'prohibited', color: 'warning' },
  ],
  terms: [
    { icon: 'wheel', color: 'success' },
    { icon: 'flag', color: 'accent' },
    { icon: 'people', color: 'warning' },
  ],
};

function renderSection(
  page: PageContext,
  { id, title, blocks }: DocumentText['sections'][number],
): string {
  const content = blocks.map(block =>
    Array.isArray(block)
      ? renderList(page, block)
      : `<p>${renderText(page, block)}</p>`,
  );
  return `<section id="${id}" class="stack"><h2>${escapeHtml(title)}</h2>${content.join('')}</section>`;
}

export function renderDocumentPage(
  page: PageContext,
  name: DocumentName,
): string {
  const title = PAGE_TITLES[page.language][name];
  const text = DOCUMENTS[name][page.language];
  const sectionLinks = text.sections.map(
    section => `<a href="#${section.id}">${escapeHtml(section.title)}</a>`,
  );
  const html = `<div class="hero">
<div>
  <p class="label">${title}</p>
  <h1>${escapeHtml(text.headline)}</h1>
  <p>${escapeHtml(text.introduction)}</p>
  <p class="caption">${escapeHtml(text.revision)}</p>
</div>
${ROUTE_SVG}
</div>
${renderHighlights(text.highlights, HIGHLIGHT_BADGES[name])}
<div class="document">
<nav>${sectionLinks.join('')}</nav>
<article>${text.sections.map(section => renderSection(page, section)).join('\n')}</article>
</div>`;
  return renderPage(page, { title, path: name, html });
}
