import escapeHtml from 'escape-html';
import type { MailContent } from '../mail/mailer';
import type { ReportRow } from '../repositories/moderationRepository';

/** Renders the mail to the operator. Its subject holds no text that a user wrote. */
export function renderReportMail(
  report: ReportRow,
  reporterName: string,
): MailContent {
  const subjectType = report.userId ? 'driver' : 'club';
  const subjectId = report.userId ?? report.clubId;
  const actions = report.userId
    ? ['reset-name', 'suspend']
    : ['reset-club-name'];
  const text = [
    `Reported ${subjectType}: ${report.reportedName} (${subjectId})`,
    `Reason: ${report.reason}`,
    `Reporter: ${reporterName} (${report.reporterId})`,
    `Time: ${report.createdAt.toISOString()}`,
    '',
    'Commands:',
    'npm run backend:moderate -- reports',
    ...actions.map(
      action => `npm run backend:moderate -- ${action} ${subjectId}`,
    ),
  ].join('\n');
  return {
    subject: `Hexmile report of a ${subjectType}: ${report.reason}`,
    text,
    html: `<pre>${escapeHtml(text)}</pre>`,
  };
}
