import { createEmailSchema } from '@dayfern/core/domain/emailCode';
import type { Timestamp } from '@dayfern/core/domain/time';
import type { CodeRequest } from '@dayfern/core/ports/accountCallables';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { requestCode } from '../../store/account/accountActions';
import { useRuntime } from '../../store/runtime';
import { describeAccountError, emailStrings } from '../../strings/account';
import { Button } from '../../ui/Button';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetIntroduction } from '../../ui/sheet/SheetIntroduction';
import { openSheetForResult } from '../../ui/sheet/sheetStore';
import { TextField } from '../../ui/TextField';
import { useTextFieldProps } from '../../ui/useTextFieldProps';
import { CodeSheet } from './CodeSheet';

const emailFormSchema = v.object({ email: createEmailSchema(emailStrings.invalid) });

type Props<Result> = {
  title: string;
  introduction: string;
  submitCode: (request: CodeRequest) => Promise<Result>;
};

function EmailSheet({ title, introduction, submitCode }: Props<void>): ReactNode {
  const runtime = useRuntime();
  const [sentCode, setSentCode] = useState<{ email: string; resendAt: Timestamp }>();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: '' },
    resolver: valibotResolver(emailFormSchema),
  });
  const emailField = useTextFieldProps(control, 'email');
  const cancelEditing = useGuardedClose(formState.isDirty);

  const submitForm = handleSubmit(({ email }) =>
    requestCode(runtime, email).then(
      (resendAt) => setSentCode({ email, resendAt }),
      (error: unknown) => setError('email', { message: describeAccountError(error) }),
    ),
  );

  if (sentCode) {
    return (
      <CodeSheet
        {...sentCode}
        onSubmit={(code) => submitCode({ email: sentCode.email, code })}
        onBack={() => setSentCode(undefined)}
      />
    );
  }

  return (
    <Sheet title={title} onCancel={cancelEditing}>
      <SheetIntroduction text={introduction} />
      <TextField
        {...emailField}
        label={emailStrings.label}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={emailStrings.sendCode} onPress={submitForm} isBusy={formState.isSubmitting} />
    </Sheet>
  );
}

/** Asks for an address, then its code. Resolves with the result of `submitCode`, or undefined on cancel. */
export function openEmailSheet<Result>({
  submitCode,
  ...texts
}: Props<Result>): Promise<Result | undefined> {
  return openSheetForResult<Result>((setResult) => (
    <EmailSheet {...texts} submitCode={(request) => submitCode(request).then(setResult)} />
  ));
}
