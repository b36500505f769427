export const widgets = {
  count_one: '1 widget',
  count_other: '{{count}} widgets',
  empty: {
    title: 'No widgets yet',
    message: 'When you install an app that has widgets, they appear here.',
  },
  itemLabel: '{{label}} widget',
  loadFailed: 'Widgets didn’t load',
  noMatch: 'No widgets match',
  placeholder: {
    broken: 'Couldn’t load',
    paused: 'Work apps are paused',
    unbound: 'Tap to set up',
  },
  previewLabel: '{{label}}, {{size}}',
  searchPlaceholder: 'Search widgets',
  title: 'Widgets',
} as const;
