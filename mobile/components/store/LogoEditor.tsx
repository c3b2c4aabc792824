import type { StoreRead } from '@jaras/api-client';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageSourceSheet } from '@/components/media/ImageSourceSheet';
import { StoreLogo } from '@/components/media/StoreLogo';
import { UploadOverlay } from '@/components/media/UploadOverlay';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { tones } from '@/constants/theme';
import { useLogoUpload } from '@/hooks/store/useLogoUpload';
import { useStoreUpdate } from '@/hooks/store/useStore';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connectivity';

const LOGO_SIZE = 72;

/** The logo is saved as soon as it is chosen or removed, apart from the profile's form. */
export function LogoEditor({ store }: { store: StoreRead }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const { pendingUri, progress, hasFailed, uploadLogo } = useLogoUpload();
  const removal = useStoreUpdate();
  const isOffline = useIsOffline();

  async function removeLogo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('store.logo.removeTitle'),
      message: t('store.logo.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate({ logoUrl: null });
    }
  }

  return (
    <Card style={styles.card}>
      {pendingUri ? (
        <View style={styles.pendingLogo}>
          <Image source={pendingUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          <UploadOverlay
            progress={progress}
            hasFailed={hasFailed}
            onRetry={() => uploadLogo(pendingUri)}
          />
        </View>
      ) : (
        <StoreLogo name={store.name} logoUrl={store.logoUrl} size={LOGO_SIZE} />
      )}
      <Button
        variant="outline"
        icon="camera"
        label={t(store.logoUrl ? 'store.logo.change' : 'store.logo.add')}
        isDisabled={isOffline || (pendingUri !== undefined && !hasFailed)}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      />
      {store.logoUrl !== null && !pendingUri && (
        <IconButton
          icon="trash-2"
          color={tones.red.text}
          label={t('store.logo.remove')}
          isDisabled={isOffline}
          isLoading={removal.isPending}
          onPress={removeLogo}
        />
      )}
      {isChoosing && (
        <ImageSourceSheet onChoose={uploadLogo} onClose={() => setIsChoosing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  pendingLogo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: LOGO_SIZE / 2,
    overflow: 'hidden',
  },
  button: { flex: 1 },
});
