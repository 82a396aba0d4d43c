import type { ReactNode } from 'react';
import { View } from 'react-native';
import { privacyStrings } from '../../strings/privacy';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { PrivacyContent } from './PrivacyContent';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title={privacyStrings.title}>
      <ScreenScrollView>
        {/* Focusable, so that a keyboard can scroll text that has no controls. */}
        <View tabIndex={0}>
          <PrivacyContent />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
