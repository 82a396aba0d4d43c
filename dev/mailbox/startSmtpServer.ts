import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../addresses';
import type { StopService } from '../server/backendOptions';

export type ReceivedMail = {
  id: string;
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
};

/** `mails` is ordered newest first. */
type SmtpServer = { port: number; mails: readonly ReceivedMail[]; stop: StopService };

/** Keeps mail in memory and relays nothing. It refuses addresses that end in `.invalid`. */
export async function startSmtpServer(port: number): Promise<SmtpServer> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error('Domain does not exist') : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        mails.unshift({ id: randomUUID(), to, subject, text: text.trim(), receivedAt: Date.now() });
        callback();
      }, callback);
    },
  });

  await new Promise<void>((resolve, reject) => {
    smtpServer.on('error', reject).listen(port, LOOPBACK_HOST, resolve);
  });
  return {
    port: (smtpServer.server.address() as AddressInfo).port,
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
