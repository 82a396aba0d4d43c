import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so a view with `aria-live` also announces its message through this. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
