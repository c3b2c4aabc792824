import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '@/constants/theme';

import { type Glyph, Icon } from './Icon';

interface IconTileProps {
  icon: Glyph;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 42, isRound = false }: IconTileProps): ReactNode {
  const { fill, text } = tones[tone];
  const borderRadius = isRound ? size / 2 : radii.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
