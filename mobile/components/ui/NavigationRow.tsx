import type { ReactNode } from 'react';

import { colors, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { type Glyph, Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface NavigationRowProps {
  icon: Glyph;
  tone: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function NavigationRow({ icon, tone, onPress, ...texts }: NavigationRowProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <ListRow
        {...texts}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={<Icon name="chevron-right" size={18} color={colors.textMuted} />}
      />
    </Card>
  );
}
