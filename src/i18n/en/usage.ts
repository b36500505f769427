export const usage = {
  denied: {
    title: 'See where your time goes',
    message:
      'With Usage Access, Quoin shows which apps you used and for how long. It is optional, and the figures stay on your phone.',
    action: 'Grant access',
  },
  duration: {
    seconds: '{{seconds}}s',
    minutes: '{{minutes}}m',
    hoursAndMinutes: '{{hours}}h {{minutes}}m',
  },
  empty: { title: 'No usage yet', message: 'Android recorded no time in apps during this period.' },
  hoursAgo_one: '1 hour ago',
  hoursAgo_other: '{{count}} hours ago',
  justNow: 'just now',
  lastUsed: 'Last used {{time}}',
  loadFailed: 'Usage didn’t load',
  minutesAgo: '{{minutes}} min ago',
  now: 'Now',
  title: 'Usage',
  total: 'Time in apps',
  windows: { '24h': 'Last 24 hours', '7d': 'Last 7 days' },
} as const;
