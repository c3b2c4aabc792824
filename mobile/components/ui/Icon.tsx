import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import { isRtl } from '@/services/i18n';

export type Glyph = keyof typeof Feather.glyphMap;

const DIRECTIONAL_GLYPH = /-(left|right)|^(send|log-in|log-out|list)$/;

interface IconProps {
  name: Glyph;
  size?: number;
  color?: string;
}

/** A decorative icon. Name a directional one as it points in English; it mirrors in Arabic. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactNode {
  const style = isRtl() && DIRECTIONAL_GLYPH.test(name) ? styles.mirrored : undefined;
  return <Feather aria-hidden name={name} size={size} color={color} style={style} />;
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
