import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { createPhoneServices } from '@dayfern/mobile/src/adapters/createPhoneServices';
import { reloadOnTimeZoneChange } from '@dayfern/mobile/src/adapters/reloadOnTimeZoneChange';
import { App } from '@dayfern/mobile/src/app/App';
import { createRuntime } from '@dayfern/mobile/src/store/runtime';
import { registerRootComponent } from 'expo';
import { createTestStoreBilling } from '../account/testStoreBilling';
import { createPhonePushService } from '../notification/createPhonePushService';
import { connectPhoneToEmulators } from './connectPhoneToEmulators';

// Every phone is the same store customer, so Restore works after a reinstall and on a second phone.
const STORE_CUSTOMER_ID = 'phone';

const runtime = createRuntime({
  ...createPhoneServices(memoizeAsync(async () => connectPhoneToEmulators())),
  billing: createTestStoreBilling(() => STORE_CUSTOMER_ID),
  pushService: createPhonePushService(),
});
void runtime.records.load();
reloadOnTimeZoneChange(runtime);

registerRootComponent(() => <App runtime={runtime} />);
