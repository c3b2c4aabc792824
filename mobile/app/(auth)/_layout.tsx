import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenStack } from '@/components/shell/ScreenStack';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutNavigator(): ReactNode {
  return (
    <ScreenStack>
      <Stack.Screen name="sign-in" />
    </ScreenStack>
  );
}
