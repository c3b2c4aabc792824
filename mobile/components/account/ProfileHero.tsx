import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoreLogo } from '@/components/media/StoreLogo';
import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';

interface ProfileHeroProps {
  user: { displayName: string; email: string };
  action?: ReactNode;
}

/** A user's name and e-mail, from edge to edge at the top of a `ScrollBody`. */
export function ProfileHero({ user, action }: ProfileHeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      <StoreLogo name={user.displayName} logoUrl={null} size={60} />
      <View style={styles.texts}>
        <AppText variant="headline" color={colors.textOnDark}>
          {user.displayName}
        </AppText>
        <AppText variant="meta" color={colors.textOnDarkMuted}>
          {user.email}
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
    marginTop: -spacing.gap,
    marginHorizontal: -spacing.gutter,
    padding: spacing.gutter,
    backgroundColor: colors.hero,
  },
  texts: { flex: 1 },
});
