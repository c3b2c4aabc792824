import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { colors } from '@/constants/theme';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.screen } };

/** A native stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  return <Stack screenOptions={SCREEN_OPTIONS}>{children}</Stack>;
}
