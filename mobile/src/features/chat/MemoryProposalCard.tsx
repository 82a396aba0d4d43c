import type { MemoryProposal } from '@dayfern/core/domain/chatMessage';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { acceptMemoryProposal, dismissMemoryProposal } from '../../store/chat/proposalActions';
import { useRecords, useSettings } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { proposalStrings } from '../../strings/chat';
import { commonStrings } from '../../strings/common';
import { Pill } from '../../ui/Pill';
import { ProposalCard } from '../../ui/ProposalCard';
import { ProposalOutcome } from './ProposalOutcome';

export function MemoryProposalCard({
  messageId,
  proposal,
}: {
  messageId: string;
  proposal: MemoryProposal;
}): ReactNode {
  const runtime = useRuntime();
  const { memoryOn } = useSettings();
  const savedItem = useRecords((state) => state.memory.get(proposal.id));

  if (savedItem && !savedItem.deleted) {
    return (
      <ProposalCard kindLabel={proposalStrings.rememberThis} title={savedItem.text}>
        <ProposalOutcome isAccepted text={proposalStrings.remembered} />
      </ProposalCard>
    );
  }
  if (proposal.status !== 'pending' || !memoryOn) return null;

  return (
    <ProposalCard kindLabel={proposalStrings.rememberThis} title={proposal.text}>
      <Pill
        isFilled
        icon={Check}
        label={proposalStrings.remember}
        onPress={() => acceptMemoryProposal(runtime, messageId, proposal)}
      />
      <Pill
        label={commonStrings.notNow}
        onPress={() => dismissMemoryProposal(runtime, messageId, proposal)}
      />
    </ProposalCard>
  );
}
