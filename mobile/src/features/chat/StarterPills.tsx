import type { ReactNode } from 'react';
import { chatStrings } from '../../strings/chat';
import { Pill, PillRow } from '../../ui/Pill';

type Props = { canSend: boolean; onSend: (text: string) => void };

export function StarterPills({ canSend, onSend }: Props): ReactNode {
  return (
    <PillRow>
      {chatStrings.starters.map((starter) => (
        <Pill key={starter} label={starter} isDisabled={!canSend} onPress={() => onSend(starter)} />
      ))}
    </PillRow>
  );
}
