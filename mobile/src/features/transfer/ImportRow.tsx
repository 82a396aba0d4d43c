import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { importStrings } from '../../strings/transfer';
import { FormRow } from '../../ui/FormCard';
import { openSheet } from '../../ui/sheet/sheetStore';
import { ImportSheet } from './ImportSheet';

export function ImportRow(): ReactNode {
  return (
    <FormRow
      icon={Download}
      label={importStrings.title}
      onPress={() => openSheet(<ImportSheet />)}
    />
  );
}
