import type { AccountErrorCode } from '@dayfern/core/ports/accountCallables';
import { CallError } from '@dayfern/core/ports/callable';
import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../account/mailer';

// Below the app's call timeout, so that the user learns the cause.
const SMTP_TIMEOUT_MS = 8000;

type SmtpSettings = { url: string; from: string; requiresTls: boolean };
type SmtpError = { code?: string; responseCode?: number };

export function createSmtpMailer(readSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail(mail) {
      const { url, from, requiresTls } = readSettings();
      const transport = createTransport({
        url,
        requireTLS: requiresTls,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...mail, from }).catch(({ code, responseCode }: SmtpError) => {
        // The server's message can quote the recipient, so only the codes are logged.
        logger.error('SMTP delivery failed', { code, responseCode });
        throw new CallError<AccountErrorCode>(
          'mailFailed',
          'The SMTP server did not accept the mail',
        );
      });
    },
  };
}
