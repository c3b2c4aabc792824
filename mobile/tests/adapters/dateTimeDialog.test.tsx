/** Runs the library's JavaScript for each platform; only its native modules are mocked. */
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { DateTimeDialogProps } from '@/adapters/dateTimeDialog';
import { DeviceDateTimeDialog } from '@/adapters/device/DeviceDateTimeDialog';
import { OverlayHost } from '@/components/ui/Overlay';

import { settleRequests } from '../support/renderApp';

const mockNativeDialog = { open: jest.fn(), dismiss: jest.fn() };

function mockNativeModule() {
  return {
    open: (options: unknown) => mockNativeDialog.open(options),
    dismiss: () => mockNativeDialog.dismiss(),
  };
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockNativeModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockNativeModule(),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const onConfirm = jest.fn();
const onCancel = jest.fn();

// The native pickers exchange timestamps in the phone's time zone.
const SELECTIONS = [
  {
    mode: 'time',
    value: '09:00',
    timestamp: new Date(2024, 0, 15, 0, 5).getTime(),
    expected: '00:05',
  },
  {
    mode: 'date',
    value: '2027-02-08',
    timestamp: new Date(2027, 2, 9, 23, 59).getTime(),
    expected: '2027-03-09',
  },
] as const;

async function renderDialog(props: Partial<DateTimeDialogProps> = {}) {
  const defaultProps = {
    mode: 'time',
    title: 'Opens',
    value: '21:30',
    onConfirm,
    onCancel,
  } as const;
  renderRouter({
    index: () => (
      <GestureHandlerRootView>
        <OverlayHost>
          <DeviceDateTimeDialog {...defaultProps} {...props} />
        </OverlayHost>
      </GestureHandlerRootView>
    ),
  });
  await settleRequests();
}

function defineIosTests() {
  const getNativePicker = () =>
    screen.root.findAll((node) => typeof node.type === 'string' && 'displayIOS' in node.props)[0]!;

  test('opens at the wall-clock time of value', async () => {
    await renderDialog();

    expect(new Date(getNativePicker().props.date).toTimeString()).toMatch(/^21:30/);
  });

  test('minimumDate starts at local midnight', async () => {
    await renderDialog({ mode: 'date', value: '2027-02-08', minimumDate: '2027-02-08' });

    expect(getNativePicker().props.minimumDate).toBe(new Date(2027, 1, 8).getTime());
  });

  test.each(SELECTIONS)(
    'Done confirms the selected $mode',
    async ({ mode, value, timestamp, expected }) => {
      await renderDialog({ mode, value });

      fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp } });
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(onConfirm.mock.calls).toEqual([[expected]]);
    },
  );

  test('closing the sheet cancels', async () => {
    await renderDialog();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
}

function defineAndroidTests() {
  beforeEach(() => {
    mockNativeDialog.open.mockReturnValue(new Promise(() => {}));
  });

  test('opens once, at the wall-clock time of value', async () => {
    await renderDialog();

    expect(mockNativeDialog.open).toHaveBeenCalledTimes(1);
    expect(new Date(mockNativeDialog.open.mock.calls[0][0].value).toTimeString()).toMatch(/^21:30/);
  });

  test('minimumDate starts at local midnight', async () => {
    await renderDialog({ mode: 'date', value: '2027-02-08', minimumDate: '2027-02-08' });

    expect(mockNativeDialog.open.mock.calls[0][0].minimumDate).toBe(new Date(2027, 1, 8).getTime());
  });

  test.each(SELECTIONS)(
    'OK confirms the selected $mode',
    async ({ mode, value, timestamp, expected }) => {
      mockNativeDialog.open.mockResolvedValue({ action: `${mode}SetAction`, timestamp });

      await renderDialog({ mode, value });

      expect(onConfirm.mock.calls).toEqual([[expected]]);
    },
  );

  test('dismissing the dialog cancels', async () => {
    mockNativeDialog.open.mockResolvedValue({ action: 'dismissedAction' });

    await renderDialog();

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('a failure to open cancels', async () => {
    mockNativeDialog.open.mockRejectedValue(new Error('E_NO_ACTIVITY'));

    await renderDialog();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the native dialog', async () => {
    await renderDialog();

    screen.unmount();

    expect(mockNativeDialog.dismiss).toHaveBeenCalledTimes(1);
  });
}

describe(
  `DeviceDateTimeDialog on ${Platform.OS}`,
  Platform.OS === 'ios' ? defineIosTests : defineAndroidTests,
);
