/** Wraps `action` so that a call made while it is pending returns the pending promise. */
export function sharePendingCall(action: () => Promise<void>): () => Promise<void> {
  let pendingCall: Promise<void> | null = null;
  return () => {
    pendingCall ??= action().finally(() => {
      pendingCall = null;
    });
    return pendingCall;
  };
}
