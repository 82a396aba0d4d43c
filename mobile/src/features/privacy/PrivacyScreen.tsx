import type { ReactNode } from 'react';
import { privacyStrings } from '../../strings/privacy';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { PrivacyContent } from './PrivacyContent';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title={privacyStrings.title}>
      <ScreenScrollView>
        <PrivacyContent />
      </ScreenScrollView>
    </Screen>
  );
}
