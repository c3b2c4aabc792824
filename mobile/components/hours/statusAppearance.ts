import type { StoreStatus } from '@jaras/api-client';

import type { Glyph } from '@/components/ui/Icon';
import { colors, type Tone, tones } from '@/constants/theme';

interface StatusAppearance {
  icon: Glyph;
  tone: Tone;
  /** The colours of a solid control. */
  fill: string;
  text: string;
}

export const STATUS_APPEARANCES: Record<StoreStatus, StatusAppearance> = {
  open: { icon: 'check-circle', tone: 'green', fill: tones.green.text, text: colors.textOnDark },
  busy: { icon: 'clock', tone: 'amber', fill: colors.primary, text: colors.text },
  closed: { icon: 'slash', tone: 'red', fill: tones.red.text, text: colors.textOnDark },
};
