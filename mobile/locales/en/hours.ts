export const hours = {
  availability: {
    alwaysOpen: 'Open 24 hours',
    outsideHours: 'Outside hours',
    opensAt: '{{reason}}, opens {{time}}',
    until: {
      open: 'Open until {{time}}',
      busy: 'Busy until {{time}}',
      closed: 'Closed until {{time}}',
    },
    untilChanged: { busy: 'Busy until you change it', closed: 'Closed until you reopen' },
  },
  status: {
    title: 'Store status',
    open: 'Open',
    busy: 'Busy',
    closed: 'Closed',
    unknown: 'Status',
    current: 'Now',
    saved: 'Status set to {{status}}',
    offline: 'Connect to the internet to change the status.',
    overriddenByHours: "Your working hours keep the store closed now. The status can't open it.",
    hints: {
      open: 'Take orders in working hours',
      busy: 'Keep taking orders',
      busyExtra: 'Take orders with {{duration}} extra',
      closed: 'Stop new orders',
    },
    durations: {
      thirty_minutes: '30 minutes',
      one_hour: '1 hour',
      rest_of_today: 'Rest of today',
      untilChanged: 'Until changed',
    },
    endsAt: 'until {{time}}',
    noEndTime: 'no end time',
  },
};
