const CAMERA_PURPOSE =
  'Quoin needs the camera to read codes. It is used only while you scan, and nothing leaves your phone.';

export const scan = {
  actions: {
    addContact: 'Add contact',
    addEvent: 'Add to calendar',
    compose: 'Compose',
    copy: 'Copy',
    copyPassword: 'Copy password',
    dial: 'Dial',
    joinNetwork: 'Join network',
    open: 'Open',
    openInApp: 'Open in app',
    openMap: 'Open map',
    searchWeb: 'Search the web',
    send: 'Send',
    share: 'Share',
  },
  asking: { title: 'Allow the camera to scan', message: CAMERA_PURPOSE },
  cameraFailed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Close that app and try again.',
  },
  chooserTitle: '{{codeCount}} codes in this image',
  copied: 'Copied',
  copyRawValue: 'Copy raw value',
  denied: { title: 'Camera access is off', message: CAMERA_PURPOSE },
  fromImage: 'From image',
  hint: 'Point at a QR code or barcode',
  networkSaved: 'Network saved',
  noCamera: {
    title: 'No camera found',
    message: 'You can still read a code from a photo or a screenshot.',
  },
  notSaved: {
    title: 'This scan was not saved',
    message: 'It couldn’t be added to your history. Copy or share it now if you need it.',
  },
  openSettings: 'Open settings',
  rawValue: 'Raw value',
  resultTitle: 'Scan result',
  torch: 'Torch',
  torchOn: 'Torch, on',
  urlWarnings: {
    userName: {
      title: 'This link is not what it looks like',
      message: 'It starts with “{{userName}}” but opens {{hostname}}.',
    },
    nonLatinHost: {
      title: 'This address has non-Latin or accented letters',
      message: 'They can imitate a site you know. Its real spelling is {{hostname}}.',
    },
    ipAddress: {
      title: 'This link has no website name',
      message: 'It opens the IP address {{hostname}}, so you can’t tell who runs it.',
    },
    unencrypted: {
      title: 'This link is not secure',
      message: 'It uses plain http, so others on the network can see what you send.',
    },
  },
  zoomFactor: '{{factor}}×',
  zoomLabel: 'Zoom {{factor}}×',
} as const;
