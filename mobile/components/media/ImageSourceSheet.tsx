import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/services/i18n';
import { CameraPermissionError, chooseImages, type ImageSource } from '@/services/images';
import { showErrorMessage } from '@/stores/snackbar';

interface ImageSourceSheetProps {
  maxCount?: number;
  /** Called with the local URI of each chosen, resized image, after the sheet has closed. */
  onChoose: (uri: string) => void;
  onClose: () => void;
}

export function ImageSourceSheet({
  maxCount = 1,
  onChoose,
  onClose,
}: ImageSourceSheetProps): ReactNode {
  async function openSource(source: ImageSource): Promise<void> {
    onClose();
    try {
      (await chooseImages(source, maxCount)).forEach((uri) => onChoose(uri));
    } catch (error) {
      if (error instanceof CameraPermissionError) {
        showErrorMessage(t('common.photo.cameraDenied'), {
          label: t('common.settings'),
          onPress: () => void Linking.openSettings(),
        });
      } else {
        showErrorMessage(t('common.photo.unreadable'));
      }
    }
  }

  return (
    <Sheet title={t('common.photo.add')} onClose={onClose}>
      <NavigationRow
        icon="camera"
        tone="amber"
        title={t('common.photo.camera')}
        onPress={() => void openSource('camera')}
      />
      <NavigationRow
        icon="image"
        tone="blue"
        title={t('common.photo.gallery')}
        onPress={() => void openSource('gallery')}
      />
    </Sheet>
  );
}
