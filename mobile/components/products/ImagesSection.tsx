import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageSourceSheet } from '@/components/media/ImageSourceSheet';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { MAX_IMAGE_COUNT, type ProductImages } from '@/hooks/products/useProductImages';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { describeError } from '@/utils/errorMessages';

import { ImageTile } from './ImageTile';

const CELL_PADDING = spacing.tight / 2;

export function ImagesSection({
  images,
  uploadError,
  addImage,
  retryUpload,
  removeImage,
  setCover,
}: ProductImages): ReactNode {
  const isOffline = useIsOffline();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const remainingCount = MAX_IMAGE_COUNT - images.length;
  const counter = (
    <AppText variant="meta" color={colors.textMuted}>
      {t('products.images.counter', { used: images.length, max: MAX_IMAGE_COUNT })}
    </AppText>
  );
  return (
    <>
      <SectionHeading title={t('products.images.title')} action={counter} />
      <View style={styles.grid}>
        {images.map((image, index) => (
          <View key={image.uri} style={styles.cell}>
            <ImageTile
              image={image}
              index={index}
              onRetry={() => retryUpload(image.uri)}
              onRemove={() => removeImage(image.uri)}
              onSetCover={() => setCover(image.uri)}
            />
          </View>
        ))}
        {remainingCount > 0 && (
          <View style={[styles.cell, styles.addCell]}>
            <Touchable
              disabled={isOffline}
              style={styles.addButton}
              onPress={() => setIsChoosingSource(true)}
            >
              <IconTile icon="camera" tone="amber" isRound />
              <AppText variant="meta" weight={600} isCentered>
                {t('common.photo.add')}
              </AppText>
            </Touchable>
          </View>
        )}
      </View>
      {uploadError ? (
        <FieldError message={t('products.images.failed', { reason: describeError(uploadError) })} />
      ) : null}
      {isChoosingSource && (
        <ImageSourceSheet
          maxCount={remainingCount}
          onChoose={addImage}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  addCell: { flexGrow: 1 },
  addButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
});
