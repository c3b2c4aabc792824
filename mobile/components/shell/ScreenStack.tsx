import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { colors } from '@/constants/theme';

const SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.screen },
  // iOS 26 otherwise goes back on a swipe from anywhere, which competes with panning a map.
  fullScreenGestureEnabled: false,
};

/** A native stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  return <Stack screenOptions={SCREEN_OPTIONS}>{children}</Stack>;
}
