import type { ReactNode } from 'react';

import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';
import { useConfirmationStore } from '@/stores/confirmation';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Shows the question of `requestConfirmation`. */
export function ConfirmationSheet(): ReactNode {
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) {
    return null;
  }
  const footer = (
    <>
      <Button
        size="main"
        variant={pending.isDestructive ? 'danger' : 'primary'}
        label={pending.confirmLabel}
        onPress={() => pending.resolve(true)}
      />
      <Button
        variant="outline"
        label={pending.cancelLabel ?? t('common.cancel')}
        onPress={() => pending.resolve(false)}
      />
    </>
  );
  return (
    <Sheet title={pending.title} onClose={() => pending.resolve(false)} footer={footer}>
      <AppText color={colors.textMuted} isCentered>
        {pending.message}
      </AppText>
    </Sheet>
  );
}
