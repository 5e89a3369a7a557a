import escapeHtml from 'escape-html';
import {
  getPageUrl,
  renderList,
  renderMessagePage,
  renderPage,
  renderText,
  type PageContext,
} from './pageLayout';
import { DELETION_TEXT } from './text/deletionText';
import { COLORS } from './theme';

export const CONFIRMATION_PAGE_NAME = 'confirm-deletion';

/** Copies the token into the form. It is in the URL fragment, which only the browser can read. */
export const TOKEN_SCRIPT = `document.forms[0].onsubmit = ({ target: { token } }) => {
  token.value = new URLSearchParams(location.hash.slice(1)).get('token') || token.value;
};`;

interface Field {
  name: string;
  attributes: string;
  text: { label: string; error: string };
  /** Set after a submission that this field failed. */
  invalidValue: string | undefined;
}

function renderField({ name, attributes, text, invalidValue }: Field): string {
  const label = `<label for="${name}">${escapeHtml(text.label)}</label>`;
  const input = `input id="${name}" name="${name}" required spellcheck="false" ${attributes}`;
  return invalidValue === undefined
    ? `<div>${label}<${input}></div>`
    : `<div>${label}<${input} value="${escapeHtml(invalidValue)}" autofocus aria-invalid="true" aria-describedby="error">
<p id="error" class="error" role="alert">${escapeHtml(text.error)}</p></div>`;
}

/** Renders a form that posts to `pageName`, beside the lists of what deletion erases and keeps. */
function renderForm(
  page: PageContext,
  { title, introduction }: { title: string; introduction: string },
  pageName: string,
  formHtml: string,
): string {
  const { erased, kept } = DELETION_TEXT[page.language];
  const renderFacts = (facts: typeof erased, color: string) =>
    `<section class="card stack" style="--bullet-color:${color}"><h2>${escapeHtml(facts.title)}</h2>${renderList(page, facts.items)}</section>`;
  return `<div class="hero"><div><h1>${escapeHtml(title)}</h1><p>${escapeHtml(introduction)}</p></div></div>
<div class="columns">
<form class="card stack" method="post" action="${getPageUrl(pageName, page.language)}">${formHtml}</form>
<div class="stack">${renderFacts(erased, COLORS.error)}${renderFacts(kept, COLORS.success)}</div>
</div>`;
}

export function renderRequestPage(
  page: PageContext,
  invalidEmail?: string,
): string {
  const name = 'delete-account';
  const text = DELETION_TEXT[page.language].request;
  const field = renderField({
    name: 'email',
    attributes: 'type="email" autocomplete="email"',
    text,
    invalidValue: invalidEmail,
  });
  const notes = text.notes.map(
    note => `<p class="caption">${renderText(page, note)}</p>`,
  );
  const formHtml = `${field}<button class="button">${escapeHtml(text.action)}</button>${notes.join('')}`;
  return renderPage(page, {
    title: text.title,
    path: name,
    html: renderForm(page, text, name, formHtml),
  });
}

export function renderConfirmationPage(
  page: PageContext,
  invalidForm?: { token: string; confirmation: string },
): string {
  const text = DELETION_TEXT[page.language].confirmation;
  const field = renderField({
    name: 'confirmation',
    attributes: 'autocomplete="off" autocapitalize="characters"',
    text,
    invalidValue: invalidForm?.confirmation,
  });
  const formHtml = `<input type="hidden" name="token" value="${escapeHtml(invalidForm?.token ?? '')}">
${field}<button class="button destructive">${escapeHtml(text.action)}</button>
<p class="caption">${escapeHtml(text.note)}<noscript> <strong>${escapeHtml(text.noScript)}</strong></noscript></p>`;
  const html = `${renderForm(page, text, CONFIRMATION_PAGE_NAME, formHtml)}<script>${TOKEN_SCRIPT}</script>`;
  return renderPage(page, { title: text.title, html });
}

function renderRestartButton({ language }: PageContext, variant = ''): string {
  return `<a class="button ${variant}" href="${getPageUrl('delete-account', language)}">${escapeHtml(DELETION_TEXT[language].restart)}</a>`;
}

export function renderLinkSentPage(page: PageContext): string {
  const { sent } = DELETION_TEXT[page.language];
  const note = `<p class="caption">${renderText(page, sent.note)}</p>`;
  return renderMessagePage(
    page,
    { icon: 'mail', color: 'accent' },
    sent,
    renderRestartButton(page, 'secondary') + note,
  );
}

export function renderDeletedPage(page: PageContext): string {
  const { deleted } = DELETION_TEXT[page.language];
  return renderMessagePage(page, { icon: 'check', color: 'success' }, deleted);
}

export function renderExpiredLinkPage(page: PageContext): string {
  const { expired } = DELETION_TEXT[page.language];
  return renderMessagePage(
    page,
    { icon: 'clock', color: 'warning' },
    expired,
    renderRestartButton(page),
  );
}

export function renderErrorPage(page: PageContext, errorCode: string): string {
  const { rateLimited, failed } = DELETION_TEXT[page.language];
  const text = errorCode === 'rate_limited' ? rateLimited : failed;
  return renderMessagePage(page, { icon: 'alert', color: 'error' }, text);
}
