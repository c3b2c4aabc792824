import { screen, within } from '@testing-library/react-native';
import { getCalendars, Weekday } from 'expo-localization';

import { STORE_URL } from '../support/account';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { pickValue } from '../support/fields';
import { buildWeek, mockSchedule } from '../support/hours';
import { pressControl, renderApp, setNetworkState } from '../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

const HOURS_URL = `${STORE_URL}/hours`;

function setFirstWeekday(firstWeekday: Weekday) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday, calendar: null, timeZone: null, uses24hourClock: null }]);
}

async function openEditor(rowName: string | RegExp, week = buildWeek()) {
  mockSchedule({ week });
  await renderApp('/settings/hours');
  await pressControl(rowName);
}

beforeEach(() => {
  setFirstWeekday(Weekday.SUNDAY);
  api.onPut(HOURS_URL).reply(({ data }) => {
    mockSchedule({ week: JSON.parse(data).days });
    return [200, JSON.parse(data)];
  });
});

describe('weekly view', () => {
  test("shows the store's time zone and current availability", async () => {
    mockSchedule();
    await renderApp('/settings/hours');

    expect(screen.getByText('Riyadh time')).toBeOnTheScreen();
    expect(screen.getByText('Open until 10:00 PM')).toBeOnTheScreen();
  });

  test("lists each day from the locale's first weekday and marks today", async () => {
    setFirstWeekday(Weekday.SATURDAY);
    mockSchedule({
      week: buildWeek('', { 1: '18:00-02:00', 5: '08:00-11:30 13:30-23:00', 6: '00:00-00:00' }),
    });
    await renderApp('/settings/hours');

    expect(
      screen
        .getAllByLabelText(/day: /)
        .map((row) => row.props.accessibilityLabel.replace(/\s/g, ' ')),
    ).toEqual([
      'Saturday: Open all day',
      'Sunday: Closed',
      'Monday · Today: 6:00 PM – 2:00 AM next day',
      'Tuesday: Closed',
      'Wednesday: Closed',
      'Thursday: Closed',
      'Friday: 8:00 AM – 11:30 AM, 1:30 PM – 11:00 PM',
    ]);
  });

  test('is translated', async () => {
    mockSchedule();
    await renderApp('/settings/hours', { language: 'ar' });

    expect(screen.getByText('بتوقيت الرياض')).toBeOnTheScreen();
    expect(screen.getByLabelText('الجمعة: 9:00 ص – 10:00 م')).toBeOnTheScreen();
  });
});

describe('day editor', () => {
  test('a new store sets its whole week in one edit', async () => {
    await openEditor('Set the whole week', buildWeek('00:00-00:00'));

    await pickValue(/^Closes/, '02:00');
    await pressControl('Save for 7 days');

    expect(getRequestBodies('put', HOURS_URL)).toEqual([{ days: buildWeek('09:00-02:00') }]);
  });

  test.each(['02:00', '09:00'])(
    '09:00 to %s is labelled and saved as overnight',
    async (closes) => {
      await openEditor(/^Friday/);

      await pickValue(/^Closes/, closes);
      expect(screen.getByLabelText(/^Closes next day/)).toBeOnTheScreen();
      await pressControl('Save');

      expect(getRequestBodies('put', HOURS_URL)[0].days[5].intervals).toEqual([
        { opens: '09:00', closes, overnight: true },
      ]);
    },
  );

  test.each([
    ['Closed', 'Friday: Closed'],
    ['All day', 'Friday: Open all day'],
  ])('the weekly view shows a day saved as "%s"', async (mode, expectedLabel) => {
    await openEditor(/^Friday/);

    await pressControl(mode, 'tab');
    await pressControl('Save');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('copies a day to the selected days only', async () => {
    await openEditor(/^Friday/, buildWeek('', { 5: '14:00-23:00' }));

    await pressControl('Tuesday', 'checkbox');
    await pressControl('Save for 2 days');

    expect(getRequestBodies('put', HOURS_URL)).toEqual([
      { days: buildWeek('', { 2: '14:00-23:00', 5: '14:00-23:00' }) },
    ]);
  });

  test('copies a day to every day with one tap', async () => {
    await openEditor(/^Friday/, buildWeek('', { 5: '14:00-23:00' }));

    await pressControl('Every day', 'checkbox');
    await pressControl('Save for 7 days');

    expect(getRequestBodies('put', HOURS_URL)).toEqual([{ days: buildWeek('14:00-23:00') }]);
  });

  test('allows at most four intervals', async () => {
    await openEditor(/^Friday/, buildWeek('06:00-07:00 08:00-09:00 10:00-11:00'));

    await pressControl(/^Add hours/);

    expect(screen.getAllByLabelText(/^Opens/)).toHaveLength(4);
    expect(screen.queryByLabelText(/^Add hours/)).toBeNull();
  });

  test('removes the selected interval', async () => {
    await openEditor(/^Friday/, buildWeek('', { 5: '08:00-11:30 13:30-23:00' }));

    await pressControl('Remove 8:00 AM – 11:30 AM');
    await pressControl('Save');

    expect(screen.getByLabelText('Friday: 1:30 PM – 11:00 PM')).toBeOnTheScreen();
  });

  test('switching modes keeps the intervals', async () => {
    await openEditor(/^Friday/, buildWeek('14:00-23:00'));

    await pressControl('Closed', 'tab');
    await pressControl('Set hours', 'tab');

    expect(screen.getByLabelText('Opens: 2:00 PM')).toBeOnTheScreen();
  });

  test('an overlap is shown on its interval and disables Save', async () => {
    await openEditor(/^Friday/, buildWeek('08:00-11:30 13:30-23:00'));

    await pickValue('Opens: 1:30 PM', '11:00');

    const interval = within(screen.getByLabelText('11:00 AM – 11:00 PM'));
    expect(interval.getByText('These hours overlap 8:00 AM – 11:30 AM.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test("All day reports an overlap with the previous day's overnight interval", async () => {
    await openEditor(/^Friday/, buildWeek('18:00-02:00'));

    await pressControl('All day', 'tab');

    expect(screen.getByText(/Thursday's hours run until 2:00 AM/)).toBeOnTheScreen();
  });

  test("a save preserves another phone's edit of a different day", async () => {
    await openEditor(/^Friday/);
    mockSchedule({ week: buildWeek('09:00-22:00', { 0: '' }) });

    await pressControl('Closed', 'tab');
    await pressControl('Save');

    expect(getRequestBodies('put', HOURS_URL)).toEqual([
      { days: buildWeek('09:00-22:00', { 0: '', 5: '' }) },
    ]);
  });

  test('a failed save keeps the input', async () => {
    await openEditor(/^Friday/);
    api.onPut(HOURS_URL).reply(503, buildErrorBody('service_unavailable'));

    await pickValue(/^Opens/, '14:00');
    await pressControl('Save');

    expect(screen.getByText(/isn't responding/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Opens: 2:00 PM')).toBeOnTheScreen();
  });

  test('leaving with unsaved changes requires confirmation', async () => {
    await openEditor(/^Friday/);

    await pickValue(/^Opens/, '14:00');
    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('Save is disabled offline', async () => {
    await openEditor(/^Friday/);

    await setNetworkState(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
