import { Router } from 'express';
import type { ReceivedMail } from './startSmtpServer';

const PAGE_HEADING = 'Dayfern local mailbox, newest first. Reload to check for new mail.';
const SEPARATOR = `\n\n${'-'.repeat(72)}\n\n`;

function formatMail({ to, subject, text, receivedAt }: ReceivedMail): string {
  return `To: ${to}\nDate: ${new Date(receivedAt).toLocaleString()}\nSubject: ${subject}\n\n${text}`;
}

export function createMailboxRouter(mails: readonly ReceivedMail[]): Router {
  return Router()
    .get('/', (_request, response) =>
      response.type('text/plain').send([PAGE_HEADING, ...mails.map(formatMail)].join(SEPARATOR)),
    )
    .get('/mails', (_request, response) => response.json(mails));
}
