import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, settleRequests } from './renderApp';

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleRequests();
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}

/** Opens the date or time field named `fieldName`, and confirms `value` in its picker. */
export async function pickValue(fieldName: string | RegExp, value: string) {
  await pressControl(fieldName);
  fireEvent(screen.getByTestId('date-time-dialog'), 'confirm', value);
  await settleRequests();
}
