import type { TaskProposal } from '@dayfern/core/domain/chatMessage';
import { createRequiredTextSchema } from '@dayfern/core/domain/fieldSchemas';
import { MAX_TITLE_LENGTH } from '@dayfern/core/domain/task';
import type { Schedule } from '@dayfern/core/logic/tasks/rescheduleTask';
import { valibotResolver } from '@hookform/resolvers/valibot';
import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { proposalStrings } from '../../strings/chat';
import { taskDetailStrings, taskStrings } from '../../strings/task';
import { Card } from '../../ui/Card';
import { FormCard } from '../../ui/FormCard';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { spacing } from '../../ui/theme';
import { useTextFieldProps } from '../../ui/useTextFieldProps';
import { WrappingTextField } from '../../ui/WrappingTextField';
import { DayRow, RepeatRow, TimeRow } from '../schedule/ScheduleRows';

const titleFormSchema = v.object({
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, taskStrings.titleErrors),
});

type Props = { proposal: TaskProposal; onAdd: (edited: TaskProposal) => void };

function toSchedule({ dueDate, dueTime, repeat }: TaskProposal): Schedule {
  return { dueDate, dueTime, repeat, reminderAt: null };
}

export function TaskProposalSheet({ proposal, onAdd }: Props): ReactNode {
  const closeSheet = useCloseSheet();
  const [schedule, setSchedule] = useState(toSchedule(proposal));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { title: proposal.title },
    resolver: valibotResolver(titleFormSchema),
  });
  const titleField = useTextFieldProps(control, 'title');
  const cancelEditing = useGuardedClose(
    formState.isDirty || !isEqual(schedule, toSchedule(proposal)),
  );

  const submitForm = handleSubmit(({ title }) => {
    const { dueDate, dueTime, repeat } = schedule;
    onAdd({ ...proposal, title, dueDate, dueTime, repeat });
    closeSheet();
  });

  return (
    <Sheet
      title={proposalStrings.editTitle}
      onCancel={cancelEditing}
      action={{ label: proposalStrings.add, onPress: submitForm }}
    >
      <Card style={styles.titleCard}>
        <WrappingTextField {...titleField} label={taskDetailStrings.titleField} />
      </Card>
      <FormCard>
        <DayRow schedule={schedule} onChange={setSchedule} />
        <TimeRow schedule={schedule} onChange={setSchedule} />
        <RepeatRow schedule={schedule} onChange={setSchedule} />
      </FormCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ titleCard: { paddingVertical: spacing.xxs } });
