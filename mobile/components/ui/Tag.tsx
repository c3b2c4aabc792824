import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: Glyph;
}

export function Tag({ label, tone, icon }: TagProps): ReactNode {
  const { fill, text, border } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="tag" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.tag,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
