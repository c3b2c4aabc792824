import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';

const RING_WIDTH = 4;
const FADE_DURATION_MS = 800;

/** A pulsing outline around its parent. With reduced motion, Reanimated keeps it steady. */
export function PulseRing(): ReactNode {
  const opacity = useSharedValue(0.35);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0, { duration: FADE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.ring, animatedStyle]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderRadius: radii.card + RING_WIDTH,
    backgroundColor: colors.primary,
  },
});
