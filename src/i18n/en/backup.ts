export const backup = {
  codeCount_one: '1 code',
  codeCount_other: '{{count}} codes',
  contents: 'One file holds',
  itemCount_one: '1 item',
  itemCount_other: '{{count}} items',
  missingApps: {
    title_one: '1 app isn’t installed',
    title_other: '{{count}} apps aren’t installed',
    message: 'Left out of Home: {{labels}}',
  },
  notRestored: 'Nothing was restored',
  open: 'Restore from a file',
  pageCount_one: '1 page',
  pageCount_other: '{{count}} pages',
  parts: {
    layout: {
      title: 'Home layout',
      description: 'Pages, dock, folders and pinned codes. Widgets return with one tap each.',
    },
    history: { title: 'History', description: 'Every code you scanned or created' },
    totals: { title: 'Totals', description: 'Your scanned and created counts' },
    settings: { title: 'Settings', description: 'Grid, theme, hidden apps and the rest' },
  },
  passwordNotice: {
    title: 'A backup holds your Wi-Fi passwords',
    message: 'Anyone with the file can read the codes in it. Keep it somewhere private.',
  },
  restore: {
    title: 'Restore this backup?',
    message: 'Saved {{time}}. It replaces the layout, history, totals and settings on this phone.',
    action: 'Restore',
    done: 'Backup restored',
  },
  save: 'Save a backup',
  saved: 'Backup saved',
  title: 'Back up and restore',
} as const;
