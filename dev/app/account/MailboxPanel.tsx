import type { ReactNode } from 'react';
import type { ReceivedMail } from '../../mailbox/startSmtpServer';
import { toolsUrl } from '../devAddresses';
import { PanelSection } from '../panel/PanelSection';
import { useToolsResource } from '../panel/useToolsResource';

const VISIBLE_MAIL_COUNT = 3;

export function MailboxPanel(): ReactNode {
  const mails = useToolsResource<ReceivedMail[]>('/mailbox/mails') ?? [];
  return (
    <PanelSection title="Mailbox">
      {mails.length === 0 && <p>No mail yet. A code sent to any address arrives here.</p>}
      {mails.slice(0, VISIBLE_MAIL_COUNT).map(({ id, to, text, receivedAt }) => (
        <article key={id}>
          <h3>
            {to}, {new Date(receivedAt).toLocaleTimeString()}
          </h3>
          <p>{text.split('\n')[0]}</p>
        </article>
      ))}
      <a href={`${toolsUrl}/mailbox`} target="_blank" rel="noreferrer">
        Open the mailbox
      </a>
    </PanelSection>
  );
}
