export const about = {
  licensesTitle: 'Open-source licenses',
  noInternet:
    'Quoin has no permission to use the internet. This is everything it can ask Android for.',
  permissions: {
    QUERY_ALL_PACKAGES: { title: 'See your apps', reason: 'To list your apps and their widgets' },
    CAMERA: { title: 'Camera', reason: 'To read codes, only while you scan' },
    PACKAGE_USAGE_STATS: {
      title: 'Usage Access',
      reason: 'Optional. To show your time in apps, which is never stored',
    },
    WRITE_EXTERNAL_STORAGE: {
      title: 'Storage',
      reason: 'To save a QR code to your gallery, on Android 9 and older only',
    },
    REQUEST_DELETE_PACKAGES: {
      title: 'Uninstall apps',
      reason: 'To open Android’s prompt when you choose Uninstall',
    },
    EXPAND_STATUS_BAR: {
      title: 'Notification shade',
      reason: 'To open it when you swipe down on Home',
    },
    VIBRATE: { title: 'Vibration', reason: 'To confirm a scan, or that you picked up an item' },
    ACCESS_NETWORK_STATE: {
      title: 'Network status',
      reason: 'The code reader needs it to start. It can’t send or receive anything',
    },
  },
  permissionsHint: 'What Quoin asks for, and why',
  permissionsTitle: 'Permissions',
  privacy: {
    title: 'Everything stays on your phone',
    message: 'Your layout, history and settings. No account, no analytics and no crash reports.',
  },
  title: 'About',
  version: 'Version {{version}}',
} as const;
