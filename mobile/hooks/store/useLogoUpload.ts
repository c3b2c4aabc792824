import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { uploadImageFile } from '@/services/images';
import { showSuccessMessage } from '@/stores/snackbar';

import { saveStoreChanges } from './useStore';

interface LogoUpload {
  /** The local image, until it is the store's logo. */
  pendingUri: string | undefined;
  progress: number;
  hasFailed: boolean;
  uploadLogo: (uri: string) => void;
}

export function useLogoUpload(): LogoUpload {
  const { storeId } = useMembership();
  const [progress, setProgress] = useState(0);
  const { mutate, variables, isSuccess, isError } = useMutation({
    async mutationFn(uri: string) {
      setProgress(0);
      const logoUrl = await uploadImageFile(uri, { purpose: 'logo', storeId }, setProgress);
      await saveStoreChanges(storeId, { logoUrl });
    },
    onSuccess: () => showSuccessMessage(t('store.logo.saved')),
  });
  return {
    pendingUri: isSuccess ? undefined : variables,
    progress,
    hasFailed: isError,
    uploadLogo: mutate,
  };
}
