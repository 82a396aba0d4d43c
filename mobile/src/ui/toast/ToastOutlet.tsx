import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../Notice';
import { contentColumn, createThemedStyles, spacing } from '../theme';
import { hideToast, useToastStore } from './toastStore';

/** Takes its own row in the layout, so it never covers content. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  const { message, action } = toast;
  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={styles.outlet}>
      <Notice
        message={message}
        action={action && { label: action.label, onPress: runAction }}
        style={styles.toast}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outlet: { ...contentColumn, paddingVertical: spacing.sm },
  // The outline distinguishes a toast from a soft card that scrolls behind its row.
  toast: { borderColor: colors.accent },
}));
