import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ScreenStack } from '@/components/shell/ScreenStack';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { OverlayHost } from '@/components/ui/Overlay';
import { Snackbar } from '@/components/ui/Snackbar';
import { revokePushAfterSignOut } from '@/services/pushRegistration';
import { queryClient } from '@/services/queryClient';
import { useSessionStore } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/alerts/CrashScreen';

export default function RootNavigator(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  useEffect(() => revokePushAfterSignOut(), []);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <OverlayHost>
            <ScreenStack>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(app)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(auth)" />
              </Stack.Protected>
            </ScreenStack>
          </OverlayHost>
          <ConfirmationSheet />
          <Snackbar />
          <StatusBar style="light" />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
