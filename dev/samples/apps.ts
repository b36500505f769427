import * as glyphs from '@mdi/js';

import type { AppShortcut, InstalledApp, Profile } from '../../src/types/apps';

export const PERSONAL_PROFILE: Profile = { serialNumber: 0, isWorkProfile: false, isPaused: false };
export const WORK_PROFILE: Profile = { serialNumber: 10, isWorkProfile: true, isPaused: false };

export function createSvgUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function createIconUri(glyph: string, hue: number): string {
  return createSvgUri(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-9 -9 42 42"><linearGradient id="g" x2=".4" y2="1"><stop stop-color="hsl(${hue} 78% 57%)"/><stop offset="1" stop-color="hsl(${hue + 10} 72% 40%)"/></linearGradient><path d="M-9-9h42v42h-42z" fill="url(#g)"/><path d="${glyph}" fill="#fff"/></svg>`,
  );
}

export function createSampleApp(label: string, glyph = glyphs.mdiShape, hue = 280): InstalledApp {
  const packageName = `org.example.${label.toLowerCase().replaceAll(' ', '')}`;
  return {
    packageName,
    activityName: `${packageName}.MainActivity`,
    profileSerialNumber: PERSONAL_PROFILE.serialNumber,
    label,
    iconUri: createIconUri(glyph, hue),
    installedAt: 1_700_000_000_000,
    updatedAt: 1_700_000_000_000,
    isWorkProfile: false,
    isSystemApp: ['Camera', 'Phone', 'Settings'].includes(label),
    isAvailable: true,
  };
}

const APP_DEFINITIONS: [label: string, glyph: string, hue: number][] = [
  ['Authenticator', glyphs.mdiShieldKey, 215],
  ['Bank', glyphs.mdiBank, 165],
  ['Books', glyphs.mdiBookOpenVariant, 28],
  ['Browser', glyphs.mdiCompass, 208],
  ['Calculator', glyphs.mdiCalculatorVariant, 238],
  ['Calendar', glyphs.mdiCalendarBlank, 5],
  ['Camera', glyphs.mdiCamera, 264],
  ['Clock', glyphs.mdiClockOutline, 222],
  ['Contacts', glyphs.mdiAccount, 198],
  ['Drive', glyphs.mdiCloud, 204],
  ['Files', glyphs.mdiFolder, 40],
  ['Fitness', glyphs.mdiRun, 342],
  ['Gallery', glyphs.mdiImage, 302],
  ['Games', glyphs.mdiController, 276],
  ['Mail', glyphs.mdiEmail, 14],
  ['Maps', glyphs.mdiMapMarker, 158],
  ['Messages', glyphs.mdiMessage, 220],
  ['Music', glyphs.mdiMusicNote, 350],
  ['News', glyphs.mdiNewspaper, 230],
  ['Notes', glyphs.mdiNoteText, 44],
  ['Phone', glyphs.mdiPhone, 140],
  ['Podcasts', glyphs.mdiPodcast, 284],
  ['Recorder', glyphs.mdiMicrophone, 2],
  ['Settings', glyphs.mdiCog, 212],
  ['Tasks', glyphs.mdiCheckBold, 174],
  ['Transit', glyphs.mdiTrain, 22],
  ['Wallet', glyphs.mdiWallet, 248],
  ['Weather', glyphs.mdiWeatherPartlyCloudy, 200],
];

export const SAMPLE_APPS = APP_DEFINITIONS.map((definition) => createSampleApp(...definition));

export function getSampleApp(label: string): InstalledApp {
  const app = SAMPLE_APPS.find((candidate) => candidate.label === label);
  if (app === undefined) {
    throw new RangeError(`label must name a sample app, received "${label}"`);
  }
  return app;
}

export const SAMPLE_WORK_APPS = ['Calendar', 'Drive', 'Mail', 'Tasks'].map((label) => ({
  ...getSampleApp(label),
  profileSerialNumber: WORK_PROFILE.serialNumber,
  isWorkProfile: true,
}));

/** Long, accented and right-to-left labels. */
export const INTERNATIONAL_APPS = [
  createSampleApp('Météo', glyphs.mdiWeatherSunny, 36),
  createSampleApp('Łódź Public Transport Planner', glyphs.mdiTram, 330),
  createSampleApp('مواقيت القطارات والحافلات', glyphs.mdiBus, 150),
  createSampleApp('מילון', glyphs.mdiTranslate, 190),
  createSampleApp('地図', glyphs.mdiMap, 100),
];

function createShortcut(appLabel: string, label: string, glyph: string, hue: number): AppShortcut {
  const { packageName, profileSerialNumber } = getSampleApp(appLabel);
  return {
    packageName,
    profileSerialNumber,
    shortcutId: label,
    label,
    iconUri: createIconUri(glyph, hue),
  };
}

export const SAMPLE_SHORTCUTS = [
  createShortcut('Maps', 'Directions home', glyphs.mdiHome, 158),
  createShortcut('Maps', 'Directions to work', glyphs.mdiBriefcase, 158),
  createShortcut('Camera', 'Take a selfie', glyphs.mdiCameraFront, 264),
  createShortcut('Notes', 'New note', glyphs.mdiPlus, 44),
];

/** The shortcut that the sample browser asks to pin. */
export const SAMPLE_PIN_REQUEST = createShortcut(
  'Browser',
  'Recipes',
  glyphs.mdiSilverwareForkKnife,
  90,
);
