import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { SECOND_MS } from '../../../common/units';
import { ApiError, createFieldError } from '../ApiError';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

/** Matches a permanent rejection of the recipient's mailbox (RFC 5321, section 4.2.2). */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553]),
});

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
        throw recipientRejectionSchema.safeParse(error).success
          ? createFieldError('email', 'was refused by the mail server')
          : new ApiError(
              'service_unavailable',
              'The mail server is unavailable',
              { cause: error },
            );
      }
    },
    close: () => transport.close(),
  };
}
