import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { consentStrings } from '../../strings/companion';
import { Button } from '../../ui/Button';
import { FormCard, FormRow } from '../../ui/FormCard';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetIntroduction } from '../../ui/sheet/SheetIntroduction';
import { openSheetForResult, useCloseSheet } from '../../ui/sheet/sheetStore';
import { Text } from '../../ui/Text';

function ConsentSheet({ onAllow }: { onAllow: () => void }): ReactNode {
  const closeSheet = useCloseSheet();

  function allowAndClose(): void {
    onAllow();
    closeSheet();
  }

  return (
    <Sheet
      title={consentStrings.title}
      footer={
        <>
          <Button label={consentStrings.allow} onPress={allowAndClose} />
          <Button variant="text" label={commonStrings.notNow} onPress={closeSheet} />
        </>
      }
    >
      <SheetIntroduction text={consentStrings.introduction} />
      <FormCard>
        <FormRow icon={Send} {...consentStrings.sent} />
        <FormRow icon={Lock} {...consentStrings.neverSent} />
      </FormCard>
      <Text variant="meta" color="muted" isCentered>
        {consentStrings.withdrawal}
      </Text>
    </Sheet>
  );
}

/** Resolves with true if the user allows data to be sent to Lisa. */
export async function askForConsent(): Promise<boolean> {
  const isAllowed = await openSheetForResult<boolean>((setResult) => (
    <ConsentSheet onAllow={() => setResult(true)} />
  ));
  return isAllowed ?? false;
}
