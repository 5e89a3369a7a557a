import { useEffect, useState } from 'react';
import type { ReceivedMail } from '../../backend/smtpSink';
import { TEST_LOGINS } from '../../backend/testLogins';

interface MailSectionProps {
  onOpenLink(url: string): void;
}

const POLL_INTERVAL_MS = 1500;
const MAX_MAIL_COUNT = 3;

/** Returns the latest mails, newest first, or null while the dev server is unreachable. */
function useLatestMails(): ReceivedMail[] | null {
  const [mails, setMails] = useState<ReceivedMail[] | null>([]);
  useEffect(() => {
    const timer = setInterval(
      () =>
        fetch('/dev/mails')
          .then(response => response.json())
          .then(setMails, () => setMails(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return mails && mails.slice(-MAX_MAIL_COUNT).reverse();
}

export function MailSection({ onOpenLink }: MailSectionProps) {
  const mails = useLatestMails();
  return (
    <section>
      <h2>Mail</h2>
      {mails === null && <p>The dev server is unreachable.</p>}
      {mails?.length === 0 && <p>Sign-in mails to any address appear here.</p>}
      {mails?.map(mail => (
        <details key={mail.token}>
          <summary>
            {mail.to}{' '}
            <button className="primary" onClick={() => onOpenLink(mail.link)}>
              Open link
            </button>
          </summary>
          <iframe title={mail.subject} srcDoc={mail.html} />
        </details>
      ))}
      <details>
        <summary>Test logins</summary>
        {TEST_LOGINS.map(({ email, description }) => (
          <p key={email}>
            {email}: {description}
          </p>
        ))}
      </details>
    </section>
  );
}
