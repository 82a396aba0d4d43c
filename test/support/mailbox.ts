import { randomUUID } from 'node:crypto';
import { toolsUrl } from './testAddresses';

export function createUniqueEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** The mails that the local SMTP server has received for `email`, newest first. */
export async function listMails(email) {
  const mails = await (await fetch(`${toolsUrl}/mailbox/mails`)).json();
  return mails.filter((mail) => mail.to === email);
}

export async function readLatestCode(email) {
  const [latestMail] = await listMails(email);
  return latestMail.text.match(/\d{6}/)[0];
}

export function createWrongCode(code) {
  return code.replace(/\d/, (digit) => (Number(digit) + 1) % 10);
}
