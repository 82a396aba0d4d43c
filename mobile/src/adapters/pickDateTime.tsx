import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { PickDateTime } from '../store/services';
import { PickerSheet } from '../ui/sheet/PickerSheet';
import { openSheetForResult } from '../ui/sheet/sheetStore';
import { useColors } from '../ui/theme';

type InlinePickerProps = { mode: 'date' | 'time'; value: Date; onChange: (value: Date) => void };

function InlinePicker({ mode, value, onChange }: InlinePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      accentColor={useColors().accent}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const pickInSheet: PickDateTime = ({ mode, title, initialValue }) =>
  openSheetForResult<Date>((setResult) => (
    <PickerSheet
      title={title}
      initialValue={initialValue}
      onPick={setResult}
      renderPicker={(value, setValue) => (
        <InlinePicker mode={mode} value={value} onChange={setValue} />
      )}
    />
  ));

const pickInSystemDialog: PickDateTime = ({ mode, initialValue }) =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: reject,
    });
  });

export const pickDateTime = Platform.OS === 'android' ? pickInSystemDialog : pickInSheet;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
