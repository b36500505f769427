/** One message for each error code of the domain, the stores and the services. */
export const errors = {
  // Services and storage
  appUnavailable: 'This app isn’t available right now',
  fileTooLarge: 'This file is larger than 50 MB',
  fileUnreadable: 'This file couldn’t be read',
  fileWriteFailed: 'The file couldn’t be saved. Check your free space and try again.',
  historyUnreadable: 'Older codes couldn’t be loaded. Try again.',
  noHandler: 'No app on this phone can do that',
  permissionDenied: 'Android didn’t allow that',
  storageFailed: 'That change couldn’t be saved. Check your free space and try again.',
  systemCallFailed: 'That didn’t work. Try again.',
  unsupportedContent: 'Quoin can’t open what was shared. Share an image, a link or text.',

  // Layout
  alreadyInFolder: 'That app is already there',
  cellOccupied: 'A widget is in the way',
  dockFull: 'The dock is full. It holds 5 items.',
  gridTooSmall: 'Your items don’t fit on 10 pages of that size. Remove some first.',
  homeFull: 'Home is full. It holds up to 10 pages.',
  itemNotFound: 'That item is no longer on Home',
  outsideGrid: 'That doesn’t fit on the page',
  pageFull: 'Not enough space on this page',
  widgetInDock: 'Widgets can’t go in the dock',

  // Codes
  invalidEmailAddress: 'Enter an email address, like name@example.org',
  invalidPhoneNumber: 'Use digits only, with an optional + at the start',
  invalidUrl: 'Enter a web address, like example.org',
  invalidWepKey: 'A WEP key needs 5 or 13 characters, or 10 or 26 hex digits',
  joinFailed: 'The network couldn’t be added. Copy the password and join it in Wi-Fi settings.',
  mediaDenied:
    'Quoin needs storage access to save to your gallery. Allow it in Android’s settings.',
  noCodeFound: 'No code found in this image',
  payloadTooLong: 'Too long for a QR code',
  ssidLength: 'A network name needs 1–32 characters',
  textLength: 'Text needs 1–1,000 characters',
  wpaPasswordLength: 'A WPA password needs 8–63 characters',

  // Backup
  backupTooLarge:
    'This backup would be over 50 MB, too large to restore. Export your history as CSV, then clear it.',
  emptyFile: 'This file is empty',
  invalidField: 'This backup is damaged: “{{fieldPath}}” isn’t valid',
  newerVersion: 'This backup is from a newer version of Quoin. Update Quoin, then try again.',
  notBackup: 'This file isn’t a Quoin backup',
  truncated: 'This backup is cut short or damaged. Copy the file again, or pick another one.',
} as const;

export type ErrorCode = keyof typeof errors;
