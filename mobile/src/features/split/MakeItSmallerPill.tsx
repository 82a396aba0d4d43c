import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { splitStrings } from '../../strings/split';
import { Pill } from '../../ui/Pill';
import { openSheet } from '../../ui/sheet/sheetStore';
import { SplitSheet, type SplitSheetProps } from './SplitSheet';

export function MakeItSmallerPill({ task, onAccept }: SplitSheetProps): ReactNode {
  return (
    <Pill
      icon={Sparkles}
      label={splitStrings.makeItSmaller}
      isDisabled={task.title.trim() === ''}
      onPress={() => openSheet(<SplitSheet task={task} onAccept={onAccept} />)}
    />
  );
}
