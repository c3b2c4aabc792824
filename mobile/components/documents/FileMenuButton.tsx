import { type ReactNode, useState } from 'react';

import type { Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Tone } from '@/constants/theme';
import { type FileAction, useFileAction } from '@/hooks/documents/useFileAction';

interface FileMenuOption {
  icon: Glyph;
  tone: Tone;
  title: string;
  subtitle: string;
  action: FileAction;
}

interface FileMenuButtonProps {
  icon: Glyph;
  /** The button's label and the sheet's title. */
  title: string;
  subtitle: string;
  /** Undefined until the document has loaded, which disables the button. */
  options: FileMenuOption[] | undefined;
  failureMessage: string;
}

/** A header button that opens a sheet of ways to print or share one document. */
export function FileMenuButton({
  icon,
  title,
  subtitle,
  options,
  failureMessage,
}: FileMenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { runAction, isPending } = useFileAction(failureMessage);
  return (
    <>
      <IconButton
        icon={icon}
        variant="onDark"
        label={title}
        isDisabled={!options}
        isLoading={isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && options && (
        <Sheet title={title} subtitle={subtitle} onClose={() => setIsOpen(false)}>
          {options.map(({ action, ...rowProps }) => (
            <NavigationRow
              key={rowProps.title}
              {...rowProps}
              onPress={() => {
                setIsOpen(false);
                runAction(action);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
