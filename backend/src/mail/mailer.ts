import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../../../common/units';
import { ApiError } from '../ApiError';
import { isAddressRefusal } from './smtpErrors';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(recipient: string, content: MailContent): Promise<void>;
  close(): void;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      try {
        await transport.sendMail({ ...content, from: sender, to: recipient });
      } catch (error) {
        throw isAddressRefusal(error, recipient)
          ? new ApiError(
              'email_refused',
              `email ${recipient} was refused by the mail server`,
              { field: 'email' },
            )
          : new ApiError(
              'service_unavailable',
              'The mail server did not accept the mail',
              { cause: error },
            );
      }
    },
    close: () => transport.close(),
  };
}
