import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../Notice';
import { contentColumn, spacing } from '../theme';
import { hideToast, useToastStore } from './toastStore';

/** Takes its own row in the layout, so it never covers content. */
export function ToastOutlet(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  const { message, action } = toast;
  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={styles.outlet}>
      <Notice message={message} action={action && { label: action.label, onPress: runAction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: { ...contentColumn, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
