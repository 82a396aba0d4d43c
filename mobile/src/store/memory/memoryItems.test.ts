import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { beforeEach, describe, expect, it } from 'vitest';
import { updateSettings } from '../records/settingsActions';
import { addMemoryItem, deleteMemoryItem, selectMemoryItems } from './memoryItems';

const ITEM = { id: 'item1', text: 'Prefers mornings.', source: 'settings' };

let runtime;

function listTexts() {
  return selectMemoryItems(runtime.records.state.getState()).map((item) => item.text);
}

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('addMemoryItem', () => {
  it('puts the newest item first', () => {
    addMemoryItem(runtime, ITEM);
    runtime.services.device.now += 1;
    addMemoryItem(runtime, { ...ITEM, id: 'item2', text: 'Walks at noon.' });
    expect(listTexts()).toEqual(['Walks at noon.', 'Prefers mornings.']);
  });

  it('replaces an item that has the same text', () => {
    addMemoryItem(runtime, ITEM);
    addMemoryItem(runtime, { ...ITEM, id: 'item2' });
    expect(selectMemoryItems(runtime.records.state.getState())).toMatchObject([{ id: 'item2' }]);
  });

  it('saves nothing while memory is off', () => {
    updateSettings(runtime, { memoryOn: false });
    addMemoryItem(runtime, ITEM);
    expect(listTexts()).toEqual([]);
  });

  it('does not restore a deleted item with the same id', () => {
    addMemoryItem(runtime, ITEM);
    deleteMemoryItem(runtime, ITEM.id);
    addMemoryItem(runtime, ITEM);
    expect(listTexts()).toEqual([]);
  });
});

describe('deleteMemoryItem', () => {
  async function readStoredText() {
    await runtime.database.flush();
    return [...runtime.services.storage.values.values()].join();
  }

  beforeEach(() => addMemoryItem(runtime, ITEM));

  it('removes the text from storage', async () => {
    expect(await readStoredText()).toContain(ITEM.text);
    deleteMemoryItem(runtime, ITEM.id);
    expect(await readStoredText()).not.toContain(ITEM.text);
  });

  it('deletes while memory is off', () => {
    updateSettings(runtime, { memoryOn: false });
    deleteMemoryItem(runtime, ITEM.id);
    expect(listTexts()).toEqual([]);
  });

  it('can be undone', () => {
    const undo = deleteMemoryItem(runtime, ITEM.id);
    undo();
    expect(listTexts()).toEqual([ITEM.text]);
  });
});
