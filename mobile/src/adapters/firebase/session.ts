// TODO: scaffold, replaced by the feature's implementation.
import type { Session } from '@dayfern/core/ports/session';
import type { Auth } from 'firebase/auth';

export function createSession(_auth: Auth): Session {
  return {};
}
