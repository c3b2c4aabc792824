import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const REQUESTED_DIRECTION_KEY = 'jaras/requested-direction';

function getDirection(isRtl: boolean): 'rtl' | 'ltr' {
  return isRtl ? 'rtl' : 'ltr';
}

/** React Native reads the layout direction at start-up, so a change needs a reload. */
export async function applyLayoutDirection(isRtl: boolean): Promise<void> {
  // Both: with `forceRTL(false)` alone, an Arabic phone keeps the English app right to left.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  // The stored value comes first: a host that ignores `forceRTL` would otherwise reload forever.
  const previousDirection =
    (await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY)) ?? getDirection(I18nManager.isRTL);
  if (previousDirection !== getDirection(isRtl)) {
    await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, getDirection(isRtl));
    await reloadAppAsync('The layout direction changed');
  }
}
