import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { Glyph } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { colors, type Tone } from '@/constants/theme';

interface AlertCheckCardProps {
  icon: Glyph;
  tone: Tone;
  title: string;
  status?: string;
  detail: string;
  action?: ButtonProps | false;
}

export function AlertCheckCard(props: AlertCheckCardProps): ReactNode {
  const { icon, tone, title, status, detail, action } = props;
  return (
    <Card>
      <ListRow
        title={title}
        leading={<IconTile icon={icon} tone={tone} size={36} />}
        trailing={status && <Tag label={status} tone={tone} />}
      />
      <AppText variant="meta" color={colors.textMuted}>
        {detail}
      </AppText>
      {action && <Button variant="outline" {...action} />}
    </Card>
  );
}
