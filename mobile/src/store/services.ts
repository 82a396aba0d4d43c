import type { AccountServices } from '@dayfern/core/ports/accountServices';
import type { CaptureServices } from '@dayfern/core/ports/captureServices';
import type { Device } from '@dayfern/core/ports/device';
import type { KeyValueStorage } from '@dayfern/core/ports/keyValueStorage';
import type { NotificationServices } from '@dayfern/core/ports/notificationServices';
import type { Server } from '@dayfern/core/ports/server';
import type { SystemServices } from '@dayfern/core/ports/systemServices';
import type { TransferServices } from '@dayfern/core/ports/transferServices';

/** Shows the platform's picker. Resolves with undefined when the user cancels. */
export type PickDateTime = (options: {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
}) => Promise<Date | undefined>;

/** Everything outside the JavaScript runtime. An entry point builds it and passes it to the app. */
export interface Services
  extends AccountServices, CaptureServices, NotificationServices, SystemServices, TransferServices {
  storage: KeyValueStorage;
  device: Device;
  /** Loads Firebase on first use. Rejects with `notConfigured` when the build lacks a setting. */
  loadServer(): Promise<Server>;
  pickDateTime: PickDateTime;
  /** Deletes the copies that exports, pickers and the recorder leave behind. Never throws. */
  deleteTemporaryFiles(): void;
}
