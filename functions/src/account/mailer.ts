export type Mail = { to: string; subject: string; text: string };

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. Rejects with `mailFailed` otherwise. */
  sendMail(mail: Mail): Promise<void>;
}
