import { explainAvailability, summarizeAvailability } from '@/utils/hours/availabilityText';

import { buildAvailability, buildClosedAvailability } from '../support/hours';

test.each([
  ['Open until 2:00 AM', buildAvailability({ closesAt: '2027-01-11T23:00:00Z' })],
  ['Open until Thursday at 2:00 AM', buildAvailability({ closesAt: '2027-01-13T23:00:00Z' })],
  ['Open 24 hours', buildAvailability({ closesAt: null })],
  ['Open 24 hours', buildAvailability({ closesAt: '2027-02-07T21:00:00Z' })],
  [
    'Busy until 12:30 PM',
    buildAvailability({ status: 'busy', statusUntil: '2027-01-11T09:30:00Z' }),
  ],
  ['Busy until you change it', buildAvailability({ status: 'busy' })],
  ['Closed until you reopen', buildClosedAvailability({ status: 'closed' })],
  [
    'Closed until 9:00 AM',
    buildClosedAvailability({
      status: 'closed',
      statusUntil: '2027-01-11T19:30:00Z',
      opensAt: '2027-01-12T06:00:00Z',
    }),
  ],
  [
    'Outside hours, opens Sunday at 11:00 AM',
    buildClosedAvailability({ opensAt: '2027-01-17T08:00:00Z' }),
  ],
  ['Outside hours', buildClosedAvailability({ status: 'busy' })],
  [
    'Eid, opens 12 Mar at 9:00 AM',
    buildClosedAvailability({ specialHoursName: 'Eid', opensAt: '2027-03-12T06:00:00Z' }),
  ],
])('the summary is "%s"', (expected, availability) => {
  expect(summarizeAvailability(availability, 'Asia/Riyadh').replace(/\s/g, ' ')).toBe(expected);
});

test.each([
  ['Customers can order now', buildAvailability()],
  ['Special hours apply: Ramadan', buildAvailability({ specialHoursName: 'Ramadan' })],
  [
    'The store status is set to Closed',
    buildClosedAvailability({ status: 'closed', specialHoursName: 'Ramadan' }),
  ],
  ["Customers can't order outside working hours", buildClosedAvailability()],
])('the explanation is "%s"', (expected, availability) => {
  expect(explainAvailability(availability)).toBe(expected);
});
