import type { ReactNode } from 'react';

import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const clearButton = props.value !== '' && (
    <IconButton
      icon="x"
      color={colors.textMuted}
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      trailing={clearButton}
    />
  );
}
