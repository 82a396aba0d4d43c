import { createCodeSchema } from '@dayfern/core/domain/emailCode';
import type { Timestamp } from '@dayfern/core/domain/time';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { codeStrings, describeAccountError } from '../../strings/account';
import { commonStrings } from '../../strings/common';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetIntroduction } from '../../ui/sheet/SheetIntroduction';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { TextField } from '../../ui/TextField';
import { spacing, typography } from '../../ui/theme';
import { ResendCodeButton } from './ResendCodeButton';

const codeFormSchema = v.object({ code: createCodeSchema(codeStrings.invalid) });

type Props = {
  email: string;
  resendAt: Timestamp;
  /** The sheet closes when it resolves, and shows the reason when it rejects. */
  onSubmit: (code: string) => Promise<void>;
  onBack: () => void;
};

export function CodeSheet({ email, resendAt, onSubmit, onBack }: Props): ReactNode {
  const closeSheet = useCloseSheet();
  const [resendMessage, setResendMessage] = useState<string>();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    defaultValues: { code: '' },
    resolver: valibotResolver(codeFormSchema),
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const { isSubmitting } = formState;

  const submitForm = handleSubmit(({ code }) => {
    setResendMessage(undefined);
    return onSubmit(code).then(closeSheet, (error: unknown) =>
      setError('code', { message: describeAccountError(error) }),
    );
  });

  function submitUnlessBusy(): void {
    if (!isSubmitting) void submitForm();
  }

  function changeCode(code: string): void {
    field.onChange(code);
    if (v.is(codeFormSchema, { code })) submitUnlessBusy();
  }

  function resetForNewCode(): void {
    reset();
    setResendMessage(codeStrings.resent);
  }

  // A code is single use, so the result of a submitted one must not be discarded.
  function goBackUnlessBusy(): void {
    if (!isSubmitting) onBack();
  }

  return (
    <Sheet title={codeStrings.title} cancelLabel={commonStrings.back} onCancel={goBackUnlessBusy}>
      <SheetIntroduction text={codeStrings.formatIntroduction(email)} />
      <TextField
        label={codeStrings.label}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        selectTextOnFocus
        value={field.value}
        onChangeText={changeCode}
        onSubmitEditing={submitUnlessBusy}
        error={fieldState.error?.message}
        style={[styles.field, field.value !== '' && styles.digits]}
      />
      {resendMessage !== undefined && <Notice message={resendMessage} />}
      <Button label={codeStrings.submit} onPress={submitForm} isBusy={isSubmitting} />
      <ResendCodeButton
        email={email}
        initialResendAt={resendAt}
        onSent={resetForNewCode}
        onError={(error) => setResendMessage(describeAccountError(error))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { textAlign: 'center', fontSize: typography.sheetTitle.fontSize },
  digits: { fontWeight: typography.action.fontWeight, letterSpacing: spacing.xs },
});
