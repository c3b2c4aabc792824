export const alerts = {
  channels: { orders: 'New orders', updates: 'Messages and updates' },
  banner: {
    newOrder: 'New order {{number}}',
    newOrders_one: '{{count}} new order',
    newOrders_other: '{{count}} new orders',
    justArrived: 'Just arrived',
    waiting: 'Waiting {{duration}}',
    mute: 'Mute',
    unmute: 'Unmute',
  },
  overdue: 'Order {{number}} is late',
  permission: {
    granted: { status: 'Allowed', message: 'This phone lets Jaras show alerts.' },
    undetermined: {
      title: 'Turn on order alerts',
      status: 'Not allowed yet',
      message: 'Allow notifications so you hear new orders when Jaras is not on screen.',
      action: 'Allow notifications',
    },
    denied: {
      title: 'Notifications are off',
      status: 'Off',
      message: "Alerts only appear while the app is open. Allow them in your phone's settings.",
      action: 'Open phone settings',
    },
  },
  inbox: {
    title: 'Notifications',
    unread: 'Unread',
    unreadCount_one: '{{count}} unread',
    unreadCount_other: '{{count}} unread',
    allRead: 'Nothing unread',
    markAllRead: 'Mark all as read',
    emptyTitle: 'No notifications yet',
    emptyHint: 'Alerts about your store will show up here.',
    view: 'View',
    noAccess: 'You no longer have access to that. Ask the store owner.',
  },
  check: {
    title: 'Alert check',
    connection: {
      title: 'Connection',
      live: { status: 'Live', detail: 'Orders arrive the moment they are placed.' },
      polling: {
        status: 'Reconnecting',
        detail: 'Orders still arrive, but can be a few seconds late.',
      },
      offline: {
        status: 'Offline',
        detail: "Orders can't reach this phone. Check Wi-Fi or mobile data.",
      },
    },
    push: {
      title: 'When the app is closed',
      available: { status: 'On', detail: 'Alerts are sent to this phone even when it is locked.' },
      blocked: { status: 'Blocked', detail: 'Allow notifications above to get these alerts.' },
      noToken: {
        status: 'Not set up',
        detail: "This phone couldn't register for alerts. Keep Jaras open until it does.",
      },
      noGateway: {
        status: 'Unavailable',
        detail: "The marketplace hasn't turned on push alerts. Keep Jaras open while you work.",
      },
      unknown: { status: 'Unknown', detail: "Couldn't check this. Keep Jaras open to be safe." },
    },
    sound: {
      title: 'New order sound',
      detail: 'It rings in silent mode too, at the media volume. Play it and turn the volume up.',
      play: 'Play the sound',
    },
  },
  test: {
    send: 'Send a test alert',
    title: 'Test alert',
    body: 'New orders sound like this.',
    sentRemotely: 'Sent. It should arrive in a few seconds.',
    sentLocally: 'Test alert shown. Keep Jaras open to get orders.',
    soundOnly: 'Notifications are off, so only the sound played.',
  },
  crash: {
    title: 'Jaras stopped working',
    hint: "Your orders are safe, but new ones won't ring on this phone until you restart.",
    restart: 'Restart Jaras',
  },
};
