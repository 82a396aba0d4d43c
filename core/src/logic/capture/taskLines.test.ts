import { describe, expect, test, vi } from 'vitest';
import { splitTaskLines, updateTypedLines } from './taskLines';

describe('splitTaskLines', () => {
  test('drops blank lines under every line ending', () => {
    expect(splitTaskLines(' Milk \r\n\r\n\tBread\rEggs\u2028Tea\n')).toEqual([
      'Milk',
      'Bread',
      'Eggs',
      'Tea',
    ]);
  });

  test.each(['- ', '* ', '•', '◦\t', '1. ', '12) ', '- [ ] ', '[x] ', '☑️ ', '  – '])(
    'removes the list marker "%s"',
    (marker) => {
      expect(splitTaskLines(`${marker}Buy milk`)).toEqual(['Buy milk']);
    },
  );

  test.each(['-5 degrees tonight', '1.5 kg flour', '2 lemons', '[urgent] reply', '+44 number'])(
    'leaves "%s" unchanged',
    (line) => {
      expect(splitTaskLines(line)).toEqual([line]);
    },
  );

  test('drops a line that is only a marker', () => {
    expect(splitTaskLines('- Milk\n- \n•')).toEqual(['Milk']);
  });
});

describe('updateTypedLines', () => {
  const dismissedLine = { text: 'Watch Friday', ignoredFields: ['dueDate'] };
  const returnLine = (line) => line;

  test('a line edited in place keeps its ignored fields', () => {
    expect(updateTypedLines([dismissedLine], 'Watch Friday again', returnLine)).toEqual([
      { text: 'Watch Friday again', ignoredFields: ['dueDate'] },
    ]);
  });

  test('ignored fields follow their line when another is inserted above', () => {
    expect(updateTypedLines([dismissedLine], 'Call Monday\nWatch Friday', returnLine)).toEqual([
      { text: 'Call Monday', ignoredFields: [] },
      dismissedLine,
    ]);
  });

  test('only the changed line is parsed', () => {
    const parseLine = vi.fn(returnLine);
    updateTypedLines([dismissedLine], 'Watch Friday\nB', parseLine);
    expect(parseLine).toHaveBeenCalledExactlyOnceWith({ text: 'B', ignoredFields: [] });
  });
});
