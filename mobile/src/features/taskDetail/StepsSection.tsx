import { MAX_STEP_COUNT, type Step } from '@dayfern/core/domain/task';
import { appendSteps, type TaskDraft } from '@dayfern/core/logic/tasks/taskDraft';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../store/runtime';
import { taskDetailStrings } from '../../strings/task';
import { CheckRing } from '../../ui/CheckRing';
import { FormCard, FormRow } from '../../ui/FormCard';
import { IconButton } from '../../ui/IconButton';
import { SectionHeader } from '../../ui/SectionHeader';
import { sizes, typography } from '../../ui/theme';
import { WrappingTextField } from '../../ui/WrappingTextField';
import { MakeItSmallerPill } from '../split/MakeItSmallerPill';

type StepRowProps = {
  step: Step;
  fieldLabel: string;
  error: string | undefined;
  onChange: (step: Step) => void;
  onRemove: () => void;
  onSubmit: () => void;
};

function StepRow({
  step,
  fieldLabel,
  error,
  onChange,
  onRemove,
  onSubmit,
}: StepRowProps): ReactNode {
  const name = step.title || fieldLabel;
  return (
    <View style={styles.row}>
      <CheckRing
        label={name}
        isChecked={step.done}
        onToggle={() => onChange({ ...step, done: !step.done })}
      />
      <View style={styles.field}>
        <WrappingTextField
          label={fieldLabel}
          autoFocus={step.title === ''}
          value={step.title}
          error={error}
          onChangeText={(title) => onChange({ ...step, title })}
          onSubmitEditing={onSubmit}
          style={styles.text}
        />
      </View>
      <IconButton icon={X} label={taskDetailStrings.formatRemoveStep(name)} onPress={onRemove} />
    </View>
  );
}

function SplitPill({
  control,
  onAccept,
}: {
  control: Control<TaskDraft>;
  onAccept: (titles: string[]) => void;
}): ReactNode {
  const [title, notes, { dueDate, dueTime }] = useWatch({
    control,
    name: ['title', 'notes', 'schedule'],
  });
  return <MakeItSmallerPill task={{ title, notes, dueDate, dueTime }} onAccept={onAccept} />;
}

export function StepsSection({ control }: { control: Control<TaskDraft> }): ReactNode {
  const { device } = useRuntime().services;
  const {
    field: { value: steps, onChange },
    formState: { errors },
  } = useController({ control, name: 'steps' });
  const isFull = steps.length >= MAX_STEP_COUNT;

  function addSteps(titles: string[]): void {
    onChange(appendSteps(steps, titles, device.createUuid));
  }

  return (
    <>
      <SectionHeader title={taskDetailStrings.steps}>
        {!isFull && <SplitPill control={control} onAccept={addSteps} />}
      </SectionHeader>
      <FormCard>
        {steps.map((step, index) => (
          <StepRow
            key={step.id}
            step={step}
            fieldLabel={taskDetailStrings.formatStepLabel(index + 1)}
            error={errors.steps?.[index]?.title?.message}
            onChange={(edited) => onChange(steps.map((other) => (other === step ? edited : other)))}
            onRemove={() => onChange(steps.filter((other) => other !== step))}
            onSubmit={() => {
              if (step === steps.at(-1) && step.title !== '') addSteps(['']);
            }}
          />
        ))}
        {isFull ? (
          <FormRow label={taskDetailStrings.stepLimit} />
        ) : (
          <FormRow
            icon={Plus}
            label={taskDetailStrings.addStep}
            hasChevron={false}
            onPress={() => addSteps([''])}
          />
        )}
      </FormCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
  text: { fontSize: typography.body.fontSize },
});
