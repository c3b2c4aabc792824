import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <OfflineBanner message={offlineMessage} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.screen } });
