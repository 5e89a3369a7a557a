import escapeHtml from 'escape-html';
import type { Language } from '../../../common/api';
import type { MailContent } from '../mail/mailer';
import { COLORS, FONT_FAMILY } from './theme';

export interface CardText {
  title: string;
  body: string;
  action: string;
  footnote: string;
}

interface CardOptions {
  language: Language;
  text: CardText;
  actionUrl: string;
  /** Trusted JavaScript to run after the card. */
  script?: string;
}

/** Renders a document with one button. Mail clients require its tables and inline styles. */
export function renderCard({
  language,
  text,
  actionUrl,
  script,
}: CardOptions): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${escapeHtml(text.title)}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="${COLORS.background}">
<tr><td align="center" style="padding:48px 16px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;text-align:center;font-family:${FONT_FAMILY}">
  <tr><td style="padding-bottom:24px;font-size:24px;font-weight:700;color:${COLORS.textPrimary}">
    <span aria-hidden="true" style="color:${COLORS.accent}">&#x2B22;</span> Hexmile
  </td></tr>
  <tr><td bgcolor="${COLORS.surface}" style="padding:32px 24px;border:1px solid ${COLORS.border};border-radius:24px">
    <h1 style="margin:0 0 12px;font-size:26px;line-height:32px;color:${COLORS.textPrimary}">${escapeHtml(text.title)}</h1>
    <p style="margin:0;font-size:16px;line-height:24px;color:${COLORS.textSecondary}">${escapeHtml(text.body)}</p>
    <a id="action" href="${escapeHtml(actionUrl)}" style="display:block;margin-top:24px;padding:14px 24px;border-radius:26px;background:${COLORS.accent};color:${COLORS.textOnAccent};font-size:17px;line-height:24px;font-weight:600;text-decoration:none">${escapeHtml(text.action)}</a>
  </td></tr>
  <tr><td style="padding:24px 16px 0;font-size:14px;line-height:20px;color:${COLORS.textSecondary}">${escapeHtml(text.footnote)}</td></tr>
  </table>
</td></tr>
</table>
${script ? `<script>${script}</script>` : ''}
</body>
</html>
`;
}

export function renderLinkMail(
  link: string,
  language: Language,
  text: CardText,
): MailContent {
  return {
    subject: text.title,
    text: [text.title, text.body, link, text.footnote].join('\n\n'),
    html: renderCard({ language, text, actionUrl: link }),
  };
}
