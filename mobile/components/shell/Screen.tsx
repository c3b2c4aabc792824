import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { NewOrderBanner } from '@/components/alerts/NewOrderBanner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';

interface ScreenProps extends ScreenHeaderProps {
  /** Says what being offline means on this screen. */
  offlineMessage?: string;
  children: ReactNode;
}

/** The frame of every signed-in screen: the header and the banners beneath it. */
export function Screen({ offlineMessage, children, ...headerProps }: ScreenProps): ReactNode {
  // The tabs share one new-order banner, above the tab bar.
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <OfflineBanner message={offlineMessage} />
      {!isTab && <NewOrderBanner />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.screen } });
