export const recovery = {
  apps: 'Your apps',
  changeHomeApp: 'Change Home app',
  newerDatabase: {
    title: 'Quoin needs an update',
    message:
      'Your layout and codes were saved by a newer version. They are untouched, and return when you update.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Your layout and codes are safe. Try again, or open your apps from here.',
  },
  unreadableDatabase: {
    title: 'Quoin can’t read its data',
    message:
      'The file with your layout and codes was left as it is. Try again, or open your apps from here.',
  },
} as const;
