import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoreLogo } from '@/components/media/StoreLogo';
import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';

interface ProfileHeroProps {
  name: string;
  subtitle: string;
  /** Without a logo, the initial of `name` is shown. */
  logoUrl?: string | null;
  action?: ReactNode;
}

/** A user or a store, from edge to edge at the top of a `ScrollBody`. */
export function ProfileHero({
  name,
  subtitle,
  logoUrl = null,
  action,
}: ProfileHeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      <StoreLogo name={name} logoUrl={logoUrl} size={64} />
      <View style={styles.texts}>
        <AppText variant="headline" color={colors.textOnDark} numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="meta" color={colors.textOnDarkMuted} numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    // Cancels the padding of `ScrollBody`.
    marginTop: -spacing.gap,
    marginHorizontal: -spacing.gutter,
    padding: spacing.gutter,
    backgroundColor: colors.hero,
  },
  texts: { flex: 1 },
});
