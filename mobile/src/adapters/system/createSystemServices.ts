import type { SystemServices } from '@dayfern/core/ports/systemServices';
import { createLinks } from './links';
import { shareInbox } from './shareInbox';
import { systemExtensions } from './systemExtensions';

export function createSystemServices(): SystemServices {
  return { links: createLinks(), shareInbox, ...systemExtensions };
}
