import type { ReactNode } from 'react';

import { useIsOffline } from '@/stores/connectivity';

import { Button, type ButtonProps } from './Button';

/** A screen's main action that needs the server, and so is also disabled while offline. */
export function SubmitButton({ isDisabled, ...buttonProps }: Omit<ButtonProps, 'size'>): ReactNode {
  const isOffline = useIsOffline();

  return <Button {...buttonProps} size="main" isDisabled={isOffline || isDisabled} />;
}
