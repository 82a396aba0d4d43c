import { createRequiredTextSchema } from '@dayfern/core/domain/fieldSchemas';
import { MAX_MEMORY_TEXT_LENGTH } from '@dayfern/core/domain/memoryItem';
import { MAX_SHARED_MEMORY_COUNT } from '@dayfern/core/ports/companion';
import type { ReactNode } from 'react';
import { useRecords, useSettings } from '../../store/hooks';
import { addMemoryItem, selectMemoryItems } from '../../store/memory/memoryItems';
import { useHasPlus } from '../../store/plus/useHasPlus';
import { updateSettings } from '../../store/records/settingsActions';
import { useRuntime, type Runtime } from '../../store/runtime';
import { memoryStrings } from '../../strings/memory';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { openSheet } from '../../ui/sheet/sheetStore';
import { TextEditorSheet } from '../companion/TextEditorSheet';
import { openUpgradeSheet } from '../plus/openUpgradeSheet';
import { MemoryRow } from './MemoryRow';

const memoryTextSchema = createRequiredTextSchema(MAX_MEMORY_TEXT_LENGTH, memoryStrings.textErrors);

function openAddMemorySheet(runtime: Runtime): Promise<void> {
  const id = runtime.services.device.createUuid();
  return openSheet(
    <TextEditorSheet
      title={memoryStrings.addTitle}
      fieldLabel={memoryStrings.field}
      textSchema={memoryTextSchema}
      onSave={(text) => addMemoryItem(runtime, { id, text, source: 'settings' })}
    />,
  );
}

/** Explains why Lisa does not receive every item, if that is the case. */
function MemoryNotice({ itemCount }: { itemCount: number }): ReactNode {
  const runtime = useRuntime();
  const { memoryOn } = useSettings();
  const isPlus = useHasPlus();

  if (!memoryOn) {
    return (
      <Notice
        message={memoryStrings.off}
        action={{
          label: memoryStrings.turnOn,
          onPress: () => updateSettings(runtime, { memoryOn: true }),
        }}
      />
    );
  }
  if (!isPlus) {
    return (
      <Notice
        message={memoryStrings.needsPlus}
        action={{ label: memoryStrings.seePlus, onPress: () => openUpgradeSheet('memory') }}
      />
    );
  }
  return itemCount > MAX_SHARED_MEMORY_COUNT && <Notice message={memoryStrings.overLimit} />;
}

export function MemoryScreen(): ReactNode {
  const runtime = useRuntime();
  const { memoryOn } = useSettings();
  const items = useRecords(selectMemoryItems);
  return (
    <Screen
      title={memoryStrings.title}
      subtitle={memoryStrings.subtitle}
      footer={
        memoryOn && <Button label={memoryStrings.add} onPress={() => openAddMemorySheet(runtime)} />
      }
    >
      <ScreenScrollView>
        <MemoryNotice itemCount={items.length} />
        {items.map((item) => (
          <MemoryRow key={item.id} item={item} />
        ))}
        {items.length === 0 && <EmptyState message={memoryStrings.empty} />}
      </ScreenScrollView>
    </Screen>
  );
}
