import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '@/adapters';
import { UploadOverlay } from '@/components/media/UploadOverlay';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { getServerUrl, getSessionHeaders } from '@/services/http';
import { t } from '@/services/i18n';
import { retryQueuedMessage, useUploadProgressStore } from '@/stores/chatOutbox';
import { canRetryManually } from '@/utils/chat/retryPolicy';
import { type ChatMessage, isQueuedMessage } from '@/utils/chat/rows';

import { PRIVATE_CACHE_POLICY } from './PhotoViewer';

function usePhotoSource(message: ChatMessage): ImageSource {
  const photoFileName = isQueuedMessage(message) ? message.photoFileName : undefined;
  const imageUrl = message.imageUrl ?? '';
  return useMemo(
    () =>
      photoFileName
        ? { uri: getAdapters().files.getStoredFileUri(photoFileName) }
        : { uri: getServerUrl(imageUrl), headers: getSessionHeaders() },
    [photoFileName, imageUrl],
  );
}

export interface MessagePhotoProps {
  message: ChatMessage;
  onOpenPhoto: (source: ImageSource) => void;
}

export function MessagePhoto({ message, onOpenPhoto }: MessagePhotoProps): ReactNode {
  const source = usePhotoSource(message);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const uploadProgress = useUploadProgressStore((state) => state[message.clientId]);
  const hasUploadFailed = isQueuedMessage(message) && canRetryManually(message);

  return (
    <View style={styles.frame}>
      {hasLoadFailed ? (
        <Touchable onPress={() => setHasLoadFailed(false)} style={styles.content}>
          <Icon name="refresh-cw" size={24} color={colors.textMuted} />
          <AppText variant="meta" color={colors.textMuted} isCentered style={styles.hint}>
            {t('chat.photo.loadFailed')}
          </AppText>
        </Touchable>
      ) : (
        <Touchable
          aria-label={t('chat.photo.open')}
          onPress={() => onOpenPhoto(source)}
          style={styles.content}
        >
          <Icon name="image" size={28} color={colors.controlBorder} />
          <Image
            testID="message-photo"
            accessibilityLabel={t('chat.photo.label')}
            source={source}
            cachePolicy={PRIVATE_CACHE_POLICY}
            onError={() => setHasLoadFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
      )}
      {(hasUploadFailed || uploadProgress !== undefined) && (
        <UploadOverlay
          progress={uploadProgress ?? 0}
          hasFailed={hasUploadFailed}
          onRetry={() => retryQueuedMessage(message.clientId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    marginVertical: 4,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.mutedFill,
  },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.tight },
  hint: { paddingHorizontal: spacing.gap },
});
