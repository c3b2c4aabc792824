import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CountBubble } from '@/components/ui/CountBubble';
import { Touchable } from '@/components/ui/Touchable';
import { colors, tones } from '@/constants/theme';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const color = isFocused ? tones.amber.text : colors.textMuted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.icon, isFocused && styles.focusedIcon]}>
              {tabBarIcon?.({ focused: isFocused, color, size: 22 })}
              <CountBubble count={Number(tabBarBadge)} />
            </View>
            <AppText
              variant="caption"
              weight={600}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  icon: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.card,
  },
  focusedIcon: { backgroundColor: tones.amber.fill },
});
