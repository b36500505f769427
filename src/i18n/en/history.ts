export const history = {
  clear: {
    action: 'Clear history',
    title: 'Clear history?',
    message:
      'This deletes {{scope}} in your history. Your totals, and codes pinned to Home, stay as they are.',
    scope: 'all codes',
    countedScope_one: 'the only code',
    countedScope_other: 'all {{count}} codes',
  },
  empty: {
    title: 'No codes yet',
    message: 'Codes you scan or create are kept here, on your phone only.',
  },
  emptyTabs: {
    scanned: { title: 'No scanned codes', message: 'Codes you scan appear here.', action: 'Scan' },
    created: {
      title: 'No created codes',
      message: 'Codes you make in QR Tools appear here.',
      action: 'Create a code',
    },
  },
  export: 'Export history as CSV',
  exported: 'History exported',
  exportHint: 'Includes any Wi-Fi passwords',
  loadFailed: 'History didn’t load',
  menu: 'More options',
  noMatch: 'No codes match',
  origins: { all: 'All', scanned: 'Scanned', created: 'Created' },
  searchPlaceholder: 'Search codes',
  title: 'History',
  totalLabel: '{{label}}: {{total}}',
} as const;
