import { z } from 'zod';

/** The fields of the nodemailer error for a negative reply to the recipient's address. */
const recipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number(),
  response: z.string(),
});

/**
 * RFC 3463 and RFC 7505: unknown mailbox, unknown domain, bad syntax, ambiguous address, moved
 * mailbox, domain without mail, and disabled mailbox.
 */
const ADDRESS_STATUSES = [
  '5.1.1',
  '5.1.2',
  '5.1.3',
  '5.1.4',
  '5.1.6',
  '5.1.10',
  '5.2.1',
];

/** RFC 5321, section 4.2.2. Servers also use these codes to refuse the sending account. */
const MAILBOX_RESPONSE_CODES = [501, 550, 551, 553];
const SENDER_FAULT_PATTERN =
  /relay|quota|limit|exceed|too many|sender|auth|denied|block|spam|polic/;

/** Returns "5.7.1" for the reply "550 5.7.1 Relaying denied". */
export function parseEnhancedStatus(reply: string): string | undefined {
  return reply.match(/^\d{3}[ -](\d\.\d{1,3}\.\d{1,3})\b/)?.[1];
}

/**
 * Returns whether the mail server refused `recipient` because of the address itself. Any other
 * failure, such as denied relaying or an exceeded quota, needs the operator's attention.
 */
export function isAddressRefusal(error: unknown, recipient: string): boolean {
  const { data } = recipientErrorSchema.safeParse(error);
  if (!data) {
    return false;
  }
  const enhancedStatus = parseEnhancedStatus(data.response);
  if (enhancedStatus) {
    return ADDRESS_STATUSES.includes(enhancedStatus);
  }
  const reason = data.response.replaceAll(recipient, '').toLowerCase();
  return (
    MAILBOX_RESPONSE_CODES.includes(data.responseCode) &&
    !SENDER_FAULT_PATTERN.test(reason)
  );
}
