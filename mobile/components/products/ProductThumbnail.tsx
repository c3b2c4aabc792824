import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/constants/theme';
import { getThumbnailUrl } from '@/services/images';

const THUMBNAIL_SIZE = 60;

interface ProductThumbnailProps {
  url: string | undefined;
  isDimmed: boolean;
}

/** Shows an icon without a `url`, and for one that fails to load, as an uncached one does offline. */
export function ProductThumbnail({ url, isDimmed }: ProductThumbnailProps): ReactNode {
  // Not a boolean, because a recycled row keeps its state.
  const [failedUrl, setFailedUrl] = useState<string>();

  return (
    <View aria-hidden style={[styles.thumbnail, isDimmed && styles.dimmed]}>
      {(!url || url === failedUrl) && <Icon name="image" size={22} color={colors.controlBorder} />}
      {url ? (
        <Image
          source={getThumbnailUrl(url)}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
          onLoad={() => setFailedUrl(undefined)}
          onError={() => setFailedUrl(url)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.mutedFill,
  },
  dimmed: { opacity: 0.45 },
});
