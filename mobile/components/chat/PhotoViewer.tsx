import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { colors, spacing } from '@/constants/theme';
import { useZoomGesture } from '@/hooks/chat/useZoomGesture';
import { t } from '@/services/i18n';

/** A disk cache would keep an order's photos on the phone after sign-out. */
export const PRIVATE_CACHE_POLICY = 'memory';

function ZoomablePhoto({ source }: { source: ImageSource }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, animatedStyle } = useZoomGesture(aspectRatio);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={t('chat.photo.label')}
            source={source}
            cachePolicy={PRIVATE_CACHE_POLICY}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  source: ImageSource;
  onClose: () => void;
}

export function PhotoViewer({ source, onClose }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <View
        role="dialog"
        aria-label={t('chat.photo.label')}
        onAccessibilityEscape={onClose}
        style={styles.viewer}
      >
        <ZoomablePhoto source={source} />
        <View style={[styles.closeButton, { top: insets.top + spacing.gap }]}>
          <IconButton icon="x" variant="muted" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.header },
  fill: { flex: 1 },
  closeButton: { position: 'absolute', start: spacing.card },
});
