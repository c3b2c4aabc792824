import { router } from 'expo-router';

/** Goes back, or home from a screen that a link opened with nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
