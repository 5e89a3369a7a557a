import escapeHtml from 'escape-html';
import type { ClubSummary, Language } from '../../../common/api';
import {
  getInvitationPath,
  type Invitation,
} from '../../../common/invitations';
import type { InvitationSubject } from '../services/invitationService';
import { renderInvitationArtwork, type Badge } from './artwork';
import {
  renderHighlights,
  renderMessagePage,
  renderPage,
  type PageContext,
} from './pageLayout';
import { INVITATION_TEXT } from './text/invitationText';

/** The app's listings by store name. A store without a URL gets no button. */
type StoreUrls = Record<string, string | undefined>;

const HIGHLIGHT_BADGES: Badge[] = [
  { icon: 'wheel', color: 'accent' },
  { icon: 'hexagon', color: 'warning' },
  { icon: 'lock', color: 'success' },
];

function renderClubFacts(club: ClubSummary, language: Language): string {
  const { members, cells } = INVITATION_TEXT[language];
  const renderCount = (count: number, nouns: typeof members) =>
    `<strong>${count.toLocaleString(language)}</strong> ${count === 1 ? nouns.one : nouns.other}`;
  const facts = [
    escapeHtml(club.city.name),
    renderCount(club.memberCount, members),
    renderCount(club.cellCount, cells),
  ];
  return `<p class="facts">${facts.map(fact => `<span>${fact}</span>`).join('')}</p>`;
}

function renderStoreButtons(storeUrls: StoreUrls): string {
  const buttons = Object.entries(storeUrls).map(([storeName, url]) =>
    url
      ? `<a class="button secondary" href="${escapeHtml(url)}">${storeName}</a>`
      : '',
  );
  return `<div class="stores">${buttons.join('')}</div>`;
}

export function renderInvitationPage(
  page: PageContext,
  invitation: Invitation,
  subject: InvitationSubject,
  storeUrls: StoreUrls,
): string {
  const text = INVITATION_TEXT[page.language];
  const { headline, introduction } = text[subject.kind];
  const name = subject.kind === 'anonymous' ? null : subject.name;
  // A replacement function keeps `$` in a name literal.
  const title = headline.replace('{name}', () => name ?? '');
  const path = getInvitationPath(invitation);
  const html = `<div class="hero">
<div>
  <p class="label">${text.label}</p>
  <h1>${escapeHtml(title)}</h1>
  <p>${introduction}</p>
  ${subject.kind === 'club' ? renderClubFacts(subject, page.language) : ''}
  <div class="actions">
    <a class="button" href="hexmile://${path}">${text.openApp}</a>
    <p class="caption">${text.installHint}</p>
    ${renderStoreButtons(storeUrls)}
  </div>
</div>
${renderInvitationArtwork(name, subject.kind === 'club' ? 'clubCell' : 'otherCell')}
</div>
${renderHighlights(text.highlights, HIGHLIGHT_BADGES)}`;
  return renderPage(page, { title, path, description: introduction, html });
}

export function renderInvitationErrorPage(
  page: PageContext,
  reason: 'incompleteLink' | 'clubNotFound',
): string {
  return renderMessagePage(
    page,
    { icon: 'alert', color: 'warning' },
    INVITATION_TEXT[page.language][reason],
  );
}
