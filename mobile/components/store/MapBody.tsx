import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAdapters } from '@/adapters';
import type { MapCanvasProps } from '@/adapters/map';
import { colors, radii, spacing } from '@/constants/theme';

interface MapBodyProps extends MapCanvasProps {
  /** Floats over the map, so that a longer message never resizes the map during a gesture. */
  notice: ReactNode;
  footer: ReactNode;
}

/** A map that fills the screen above its pinned actions. */
export function MapBody({ notice, footer, ...mapProps }: MapBodyProps): ReactNode {
  const { MapCanvas } = getAdapters();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={styles.map}>
        <MapCanvas {...mapProps} />
        <View aria-live="polite" style={styles.notice}>
          {notice}
        </View>
      </View>
      <View style={[styles.footer, { paddingBottom: spacing.gap + insets.bottom }]}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  notice: {
    position: 'absolute',
    top: spacing.gap,
    start: spacing.gutter,
    end: spacing.gutter,
    borderRadius: radii.tile,
    boxShadow: `0 1px 4px ${colors.controlBorder}`,
  },
  footer: {
    gap: spacing.tight,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    backgroundColor: colors.card,
  },
});
