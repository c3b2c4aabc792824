import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UploadOverlay } from '@/components/media/UploadOverlay';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { colors, tones } from '@/constants/theme';
import type { ProductImage } from '@/hooks/products/useProductImages';
import { t } from '@/services/i18n';

interface ImageTileProps {
  image: ProductImage;
  index: number;
  onRetry: () => void;
  onRemove: () => void;
  onSetCover: () => void;
}

export function ImageTile({
  image,
  index,
  onRetry,
  onRemove,
  onSetCover,
}: ImageTileProps): ReactNode {
  const { uri, url, progress = 0, error } = image;
  const isCover = index === 0;
  const number = index + 1;
  return (
    <Card style={[styles.tile, isCover && styles.cover]}>
      <View style={styles.image}>
        <Image
          source={uri}
          accessibilityLabel={t('products.images.photo', { number })}
          style={StyleSheet.absoluteFill}
        />
        {!url && <UploadOverlay progress={progress} hasFailed={Boolean(error)} onRetry={onRetry} />}
        {isCover && url ? (
          <View style={styles.coverTag}>
            <Tag tone="amber" label={t('products.images.cover')} />
          </View>
        ) : null}
      </View>
      <View style={styles.actions}>
        {!isCover && (
          <IconButton
            icon="star"
            label={t('products.images.setCover', { number })}
            onPress={onSetCover}
          />
        )}
        <IconButton
          icon="trash-2"
          color={tones.red.text}
          label={t('products.images.remove', { number })}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { borderColor: tones.amber.border },
  image: { aspectRatio: 1, backgroundColor: colors.mutedFill },
  coverTag: { position: 'absolute', top: 6, start: 6 },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
