export const preparation = {
  title: 'Preparation time',
  usual: { label: 'Usual time', hint: 'Suggested until Jaras learns from your orders' },
  busyExtra: { label: 'Extra while busy', hint: 'Added to suggestions' },
  autoReject: {
    label: 'Reject unanswered orders',
    hint: "So that a customer isn't left waiting",
    timeout: 'Reject after',
    timeoutHint: 'Counted from arrival',
    warning: 'This also applies to orders that are already waiting.',
    confirmTitle: 'Reject orders after {{duration}}?',
    confirmMessage:
      'Any new order that has already waited {{duration}} is rejected as soon as you save.',
    confirm: 'Save and apply',
  },
  stats: {
    title: 'Last 14 days',
    onTime: 'On time',
    onTimeShare: '{{share}} on time',
    averagePromisedMinutes: 'Promised',
    averageActualMinutes: 'Actual',
    noOrders: 'No orders',
    orders_one: '{{count}} order',
    orders_other: '{{count}} orders',
    slowestHours: 'Slowest hours',
    emptyTitle: 'Nothing to compare yet',
    emptyHint: 'Mark orders ready to see the time you promised beside the time they took.',
  },
};
