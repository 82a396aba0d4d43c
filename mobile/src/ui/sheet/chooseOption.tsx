import type { ReactNode } from 'react';
import { FormCard, FormRow, RadioRow, type RowContentProps } from '../FormCard';
import { Sheet } from './Sheet';
import { openSheetForResult, useCloseSheet } from './sheetStore';

export type Option<Result> = RowContentProps & { result: Result };

type Choice<Result> = {
  title: string;
  options: readonly Option<Result>[];
  /** With it the rows are radio buttons; without it they are a menu. */
  selected?: Result;
};

export function OptionSheet<Result>({
  title,
  options,
  selected,
  onChoose,
}: Choice<Result> & { onChoose: (result: Result) => void }): ReactNode {
  const closeSheet = useCloseSheet();

  function chooseAndClose(result: Result): void {
    onChoose(result);
    closeSheet();
  }

  return (
    <Sheet title={title}>
      <FormCard>
        {options.map(({ result, ...content }, index) =>
          selected === undefined ? (
            <FormRow
              key={index}
              {...content}
              hasChevron={false}
              onPress={() => chooseAndClose(result)}
            />
          ) : (
            <RadioRow
              key={index}
              {...content}
              isChecked={result === selected}
              onPress={() => chooseAndClose(result)}
            />
          ),
        )}
      </FormCard>
    </Sheet>
  );
}

/** Resolves with the chosen option's `result`, or undefined if the user cancels. */
export function chooseOption<Result>(choice: Choice<Result>): Promise<Result | undefined> {
  return openSheetForResult<Result>((setResult) => (
    <OptionSheet {...choice} onChoose={setResult} />
  ));
}
