import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorNotice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/services/i18n';

function getTextStyle(text: string) {
  return StyleSheet.flatten(screen.getByText(text).props.style);
}

test('text that shrinks to fit has no fixed line height', () => {
  render(<AppText adjustsFontSizeToFit>Preparing</AppText>);

  expect(getTextStyle('Preparing').lineHeight).toBeUndefined();
});

test('bold text selects a font file and no fontWeight', () => {
  render(<AppText weight={700}>Total</AppText>);

  expect(getTextStyle('Total').fontFamily).toBe('Inter700');
  expect(getTextStyle('Total').fontWeight).toBeUndefined();
});

test('the Next key keeps the keyboard open', () => {
  render(<TextField label="Name" returnKeyType="next" />);

  expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', 'submit');
});

test('an error is announced to screen readers', async () => {
  render(<ErrorNotice error={new Error('Unexpected failure')} />);
  await screen.findByRole('alert');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    t('errors.internal_error'),
  );
});
