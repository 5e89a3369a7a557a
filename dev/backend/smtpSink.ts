import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in link. */
  link: string;
  /** The token in `link`. */
  token: string;
}

export type SmtpSink = Awaited<ReturnType<typeof startSmtpSink>>;

function toReceivedMail(
  to: string,
  { subject = '', text = '', html }: ParsedMail,
): ReceivedMail {
  const [link = '', token = ''] = text.match(/\S+#token=(\S+)/) ?? [];
  return { to, subject, text, html: html || '', link, token };
}

function createReplyError(reply: string): Error {
  return Object.assign(new Error(reply.slice(4)), {
    responseCode: Number(reply.slice(0, 3)),
  });
}

/** Starts a local SMTP server that keeps mails in memory. It refuses recipients under `.invalid`. */
export async function startSmtpSink(port = 0) {
  const mails: ReceivedMail[] = [];
  const refusalsByRecipient = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const refusal = address.endsWith('.invalid')
        ? `550 5.1.1 No mailbox ${address}`
        : refusalsByRecipient.get(address);
      callback(refusal ? createReplyError(refusal) : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        mails.push(toReceivedMail(envelope.rcptTo[0]!.address, mail));
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    /** Oldest first. */
    mails,
    /** The SMTP replies, such as "550 5.7.1 Relaying denied", with which to refuse other recipients. */
    refusalsByRecipient,
    close: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
