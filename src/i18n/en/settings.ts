export const settings = {
  defaultHome: {
    title: 'Default Home app',
    active: 'Quoin is your Home app',
    inactive: 'Another app is your Home',
    change: 'Change',
  },
  gridSize: 'Grid size',
  hiddenApps: {
    title: 'Hidden apps',
    count_zero: 'None',
    count_one: '1 app',
    count_other: '{{count}} apps',
    empty: {
      title: 'No hidden apps',
      message: 'To hide one, touch and hold it in your app list and choose Hide.',
    },
    explanation: 'These apps stay installed, but don’t appear in your app list or its search.',
    unhide: 'Unhide',
    unhideLabel: 'Unhide {{label}}',
  },
  reset: {
    layout: {
      action: 'Reset layout',
      title: 'Reset layout?',
      message:
        'This removes every shortcut, folder, widget and pinned code from Home and the dock. Your apps and history stay as they are.',
      done: 'Layout reset',
    },
    totals: {
      action: 'Reset totals',
      title: 'Reset totals?',
      message: 'This sets your scanned and created totals to 0. Your history stays as it is.',
      done: 'Totals reset',
    },
  },
  saveScansHint: 'Totals keep counting when this is off',
  sections: { home: 'Home', scanning: 'Scanning', data: 'Your data' },
  switches: {
    clockEnabled: 'Clock',
    dockEnabled: 'Dock',
    labelsEnabled: 'App labels',
    saveScans: 'Save scans to history',
    vibrate: 'Vibrate on scan',
  },
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  title: 'Settings',
} as const;
