import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';
import { formatPercent } from '@/utils/numberFormat';

interface UploadOverlayProps {
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Covers an image that is not on the server yet with its progress, or with a retry icon. */
export function UploadOverlay({ progress, hasFailed, onRetry }: UploadOverlayProps): ReactNode {
  return (
    <View style={styles.overlay}>
      {hasFailed ? (
        <IconButton
          icon="refresh-cw"
          variant="primary"
          label={t('common.photo.retryUpload')}
          onPress={onRetry}
        />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.photo.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
        >
          <AppText variant="label" color={colors.textOnDark} isTabular>
            {formatPercent(progress)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
});
