import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const ATTEMPTED_DIRECTION_KEY = 'jaras/attempted-direction';

/** React Native reads the layout direction at start-up, so a change needs a reload. */
export async function applyLayoutDirection(isRtl: boolean): Promise<void> {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL === isRtl) {
    await AsyncStorage.removeItem(ATTEMPTED_DIRECTION_KEY);
    return;
  }
  // One reload per change: a host that ignores `forceRTL` would otherwise reload forever.
  const direction = isRtl ? 'rtl' : 'ltr';
  if ((await AsyncStorage.getItem(ATTEMPTED_DIRECTION_KEY)) !== direction) {
    await AsyncStorage.setItem(ATTEMPTED_DIRECTION_KEY, direction);
    await reloadAppAsync('The layout direction changed');
  }
}
