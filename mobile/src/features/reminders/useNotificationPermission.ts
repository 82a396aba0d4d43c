// TODO: scaffold, replaced by the feature's implementation.
export function useNotificationPermission(): {
  warning: string | undefined;
  requestPermission: () => Promise<void>;
} {
  return { warning: undefined, requestPermission: async () => undefined };
}
