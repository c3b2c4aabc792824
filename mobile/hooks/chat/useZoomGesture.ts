import { useWindowDimensions, type ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { clampOffset, scaleAroundPoint } from '@/utils/chat/zoom';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Pinch, pan and double-tap zoom for an image of `aspectRatio` that is fitted to the window. */
export function useZoomGesture(aspectRatio: number): ZoomGesture {
  const { width, height } = useWindowDimensions();
  const viewport = { width, height };
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = { x: focalX, y: focalY };
    const scaled = scaleAroundPoint(transform.get(), scaleChange, focus, viewport);
    transform.set(clampOffset(scaled, aspectRatio, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, aspectRatio, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((position) => {
      const { scale } = transform.get();
      // A factor of 0 is clamped to the minimum scale.
      const factor = scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      const scaled = scaleAroundPoint(transform.get(), factor, position, viewport);
      transform.set(withTiming({ ...clampOffset(scaled, aspectRatio, viewport) }));
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), animatedStyle };
}
