import { useState, type ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetStore';

type Props<Value> = {
  title: string;
  initialValue: Value;
  onPick: (value: Value) => void;
  renderPicker: (value: Value, setValue: (value: Value) => void) => ReactNode;
};

/** Holds a draft value for an inline picker, and passes it to `onPick` on Done. */
export function PickerSheet<Value>({
  title,
  initialValue,
  onPick,
  renderPicker,
}: Props<Value>): ReactNode {
  const closeSheet = useCloseSheet();
  const [value, setValue] = useState(initialValue);

  function pickAndClose(): void {
    onPick(value);
    closeSheet();
  }

  return (
    <Sheet title={title} action={{ label: commonStrings.done, onPress: pickAndClose }}>
      {renderPicker(value, setValue)}
    </Sheet>
  );
}
