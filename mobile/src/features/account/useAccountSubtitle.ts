import { useAccountStatus } from '../../store/account/serverClient';
import { accountStrings } from '../../strings/account';

export function useAccountSubtitle(): string {
  return useAccountStatus().email ?? accountStrings.guest;
}
