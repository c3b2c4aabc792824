import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOffline } from '@/stores/connectivity';

/** A form's main action, disabled while offline. */
export function SubmitButton(
  props: Pick<ButtonProps, 'label' | 'isLoading' | 'onPress'>,
): ReactNode {
  return <Button {...props} size="main" isDisabled={useIsOffline()} />;
}
