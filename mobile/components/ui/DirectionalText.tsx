import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

import { detectDirection } from '@/utils/script';

import { AppText } from './AppText';

interface DirectionalTextProps extends TextProps {
  text: string;
  color?: string;
}

/** A selectable paragraph that runs and aligns by its own script, whatever the app's language. */
export function DirectionalText({ text, ...textProps }: DirectionalTextProps): ReactNode {
  // Text without letters, such as a phone number, keeps its digit groups in order only in LTR.
  const direction = detectDirection(text) ?? 'ltr';
  return (
    // Android aligns by `direction`, and iOS by `writingDirection`.
    <AppText selectable {...textProps} style={{ direction, writingDirection: direction }}>
      {text}
    </AppText>
  );
}
