import { accountHandlers } from './account/accountHandlers';
import { createPurgeSchedule } from './account/createPurgeSchedule';
import { createAccountServices } from './adapters/createAccountServices';
import { createCompanionServices } from './adapters/createCompanionServices';
import { createServerServices } from './adapters/firebaseAdmin';
import { createCallableFunctions } from './callable/createCallableFunctions';
import { companionHandlers } from './companion/companionHandlers';

export { ping } from './callable/ping';
export const companion = createCallableFunctions(companionHandlers, createCompanionServices);
export const account = createCallableFunctions(accountHandlers, createAccountServices);
export const purgeDeletedAccounts = createPurgeSchedule(createServerServices);
