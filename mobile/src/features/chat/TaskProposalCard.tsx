import type { TaskProposal } from '@dayfern/core/domain/chatMessage';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { acceptTaskProposal, dismissTaskProposal } from '../../store/chat/proposalActions';
import { useDateFormatter } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { proposalStrings } from '../../strings/chat';
import { commonStrings } from '../../strings/common';
import { describeRepeat } from '../../strings/repeat';
import { Pill } from '../../ui/Pill';
import { ProposalCard } from '../../ui/ProposalCard';
import { openSheet } from '../../ui/sheet/sheetStore';
import { describeTaskLocation } from '../task/taskFeedback';
import { ProposalOutcome } from './ProposalOutcome';
import { TaskProposalSheet } from './TaskProposalSheet';

export function TaskProposalCard({
  messageId,
  proposal,
}: {
  messageId: string;
  proposal: TaskProposal;
}): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();
  const { title, dueDate, dueTime, repeat, sourceText, status } = proposal;

  const schedule = [
    describeTaskLocation(runtime, { dueDate, listId: null }),
    dueTime && dates.formatTime(dueTime),
    repeat && describeRepeat(repeat, dates),
  ].filter((part) => part !== null);

  function acceptProposal(accepted: TaskProposal): void {
    acceptTaskProposal(runtime, messageId, accepted);
  }

  return (
    <ProposalCard
      kindLabel={proposalStrings.suggestedTask}
      title={title}
      detail={proposalStrings.formatDetail(schedule, sourceText)}
    >
      {status === 'pending' ? (
        <>
          <Pill
            isFilled
            icon={Plus}
            label={proposalStrings.add}
            onPress={() => acceptProposal(proposal)}
          />
          <Pill
            label={proposalStrings.edit}
            onPress={() =>
              openSheet(<TaskProposalSheet proposal={proposal} onAdd={acceptProposal} />)
            }
          />
          <Pill
            label={commonStrings.dismiss}
            onPress={() => dismissTaskProposal(runtime, messageId, proposal)}
          />
        </>
      ) : (
        <ProposalOutcome
          isAccepted={status === 'accepted'}
          text={proposalStrings.taskOutcomes[status]}
        />
      )}
    </ProposalCard>
  );
}
