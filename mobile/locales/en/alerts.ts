export const alerts = {
  channels: { orders: 'New orders', updates: 'Messages and updates' },
  permission: {
    undetermined: {
      title: 'Turn on order alerts',
      message: 'Allow notifications so you hear new orders while the app is closed.',
    },
    denied: {
      title: 'Notifications are off',
      message: 'Alerts only appear while the app is open. Tap to allow them in Settings.',
    },
  },
  inbox: {
    title: 'Notifications',
  },
};
