import { create } from 'zustand';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

/** Opens the confirmation sheet and resolves with the user's answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  useConfirmationStore.getState().pending?.resolve(false);
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean): void => {
      useConfirmationStore.setState({ pending: null });
      resolvePromise(isConfirmed);
    };
    useConfirmationStore.setState({ pending: { ...options, resolve } });
  });
}
