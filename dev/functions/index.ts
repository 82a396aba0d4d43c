import './disableMetadataProbe';
import { accountHandlers } from '@dayfern/functions/src/account/accountHandlers';
import { createCallableFunctions } from '@dayfern/functions/src/callable/createCallableFunctions';
import { companionHandlers } from '@dayfern/functions/src/companion/companionHandlers';
import { createDevAccountServices } from './createDevAccountServices';
import { createDevCompanionServices } from './createDevCompanionServices';

export { ping } from '@dayfern/functions/src/callable/ping';
export const companion = createCallableFunctions(companionHandlers, createDevCompanionServices);
export const account = createCallableFunctions(accountHandlers, createDevAccountServices);
