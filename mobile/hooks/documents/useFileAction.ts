import { useMutation } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import type { FileAdapter } from '@/adapters/files';
import { t } from '@/services/i18n';
import { showErrorMessage } from '@/stores/snackbar';

export type FileAction = (files: FileAdapter) => Promise<void>;

interface FileActionRunner {
  runAction: (action: FileAction) => void;
  isPending: boolean;
}

/** Runs a print or share action. A failure shows `failureMessage` with a retry. */
export function useFileAction(failureMessage: string): FileActionRunner {
  const { mutate, isPending } = useMutation({
    mutationFn: (action: FileAction) => action(getAdapters().files),
    meta: { handlesError: true },
    onError(_error, action): void {
      showErrorMessage(failureMessage, { label: t('common.retry'), onPress: () => mutate(action) });
    },
  });
  return { runAction: mutate, isPending };
}
