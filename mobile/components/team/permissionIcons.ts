import type { Permission } from '@jaras/api-client';

import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const PERMISSION_ICONS: Record<Permission, { icon: Glyph; tone: Tone }> = {
  orders: { icon: 'clipboard', tone: 'amber' },
  products: { icon: 'package', tone: 'blue' },
  settings: { icon: 'settings', tone: 'neutral' },
  finance: { icon: 'credit-card', tone: 'green' },
  reviews: { icon: 'star', tone: 'purple' },
};
