import { deleteReplacedGuests, purgeClosedAccounts } from './account/accountDeletion';
import { accountHandlers } from './account/accountHandlers';
import { createAccountServices } from './adapters/createAccountServices';
import { createCompanionServices } from './adapters/createCompanionServices';
import { createServerServices } from './adapters/firebaseAdmin';
import { createAppStoreNotificationFunction } from './billing/appStoreNotifications';
import { recheckVoidedPurchases } from './billing/recheckVoidedPurchases';
import { createCallableFunctions } from './callable/createCallableFunctions';
import { companionHandlers } from './companion/companionHandlers';
import { scheduleHourly } from './scheduleHourly';

export { ping } from './callable/ping';
export const companion = createCallableFunctions(companionHandlers, createCompanionServices);
export const account = createCallableFunctions(accountHandlers, createAccountServices);
export const appStoreNotifications = createAppStoreNotificationFunction(createAccountServices);
export const checkGooglePlayRefunds = scheduleHourly(() =>
  recheckVoidedPurchases(createAccountServices()),
);
export const purgeDeletedAccounts = scheduleHourly(async () => {
  const services = createServerServices();
  await purgeClosedAccounts(services);
  await deleteReplacedGuests(services);
});
