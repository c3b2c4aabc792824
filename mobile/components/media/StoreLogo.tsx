import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, tones } from '@/constants/theme';
import { getThumbnailUrl } from '@/services/images';

interface StoreLogoProps {
  name: string;
  logoUrl: string | null;
  size: number;
}

/** The store's logo, or the first letter of its name. */
export function StoreLogo({ name, logoUrl, size }: StoreLogoProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      {logoUrl ? (
        <Image source={getThumbnailUrl(logoUrl)} style={StyleSheet.absoluteFill} />
      ) : (
        <AppText
          variant={size >= 60 ? 'figure' : 'title'}
          color={colors.primary}
          allowFontScaling={false}
        >
          {[...name][0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2.5,
    borderColor: tones.blue.border,
    backgroundColor: colors.hero,
  },
});
