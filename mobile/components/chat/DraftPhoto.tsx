import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getAdapters } from '@/adapters';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { colors, radii } from '@/constants/theme';
import { t } from '@/services/i18n';

import { PRIVATE_CACHE_POLICY } from './PhotoViewer';

interface DraftPhotoProps {
  fileName: string;
  onRemove: () => void;
}

/** The preview of a photo that is attached to the draft. */
export function DraftPhoto({ fileName, onRemove }: DraftPhotoProps): ReactNode {
  return (
    <ListRow
      title={t('chat.photo.attached')}
      subtitle={t('chat.photo.captionHint')}
      leading={
        <Image
          accessibilityLabel={t('chat.photo.label')}
          source={getAdapters().files.getStoredFileUri(fileName)}
          cachePolicy={PRIVATE_CACHE_POLICY}
          style={styles.thumbnail}
        />
      }
      trailing={
        <IconButton icon="x" variant="muted" label={t('chat.photo.remove')} onPress={onRemove} />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radii.tile, backgroundColor: colors.mutedFill },
});
