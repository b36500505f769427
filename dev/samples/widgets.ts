import type { WidgetProvider } from '../../src/types/widgets';
import { createRange } from '../../src/utils/collections';
import { mdiPlayCircle, mdiWeatherPartlyCloudy } from '@mdi/js';
import { getSampleApp } from './apps';

export interface SampleWidget {
  provider: WidgetProvider;
  /** Returns the widget as an SVG document. */
  drawSvg(width: number, height: number): string;
  /** Set for a list widget, whose content is taller than its view. */
  contentHeight?: number;
}

type DrawContent = (width: number, height: number) => string[];

function drawText(x: number, y: number, size: number, text: string, attributes = ''): string {
  return `<text x="${x}" y="${y}" font-size="${size}" font-family="Roboto, Arial, sans-serif" ${attributes}>${text}</text>`;
}

function drawGlyph(x: number, y: number, size: number, glyph: string): string {
  return `<path d="${glyph}" transform="translate(${x} ${y}) scale(${size / 24})"/>`;
}

function createWidget(
  [appLabel, label]: [string, string],
  [spanX, spanY]: [number, number],
  [background, foreground]: [string, string],
  drawContent: DrawContent,
  overrides: Partial<WidgetProvider> = {},
): SampleWidget {
  const { packageName, profileSerialNumber, iconUri } = getSampleApp(appLabel);
  return {
    provider: {
      packageName,
      profileSerialNumber,
      providerName: `${packageName}.${label.replaceAll(' ', '')}Provider`,
      label,
      appLabel,
      appIconUri: iconUri,
      isWorkProfile: false,
      minWidthDp: 70 * spanX - 30,
      minHeightDp: 70 * spanY - 30,
      minResizeWidthDp: 110,
      minResizeHeightDp: 110,
      maxResizeWidthDp: 0,
      maxResizeHeightDp: 0,
      targetCellWidth: spanX,
      targetCellHeight: spanY,
      canResizeHorizontally: true,
      canResizeVertically: spanY > 1,
      needsConfiguration: false,
      isReconfigurable: false,
      ...overrides,
    },
    drawSvg: (width, height) =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><rect width="${width}" height="${height}" rx="24" fill="${background}"/><g fill="${foreground}">${drawContent(width, height).join('')}</g></svg>`,
  };
}

const MEDIUM = 'font-weight="500"';
const LIGHT = 'font-weight="300"';
const CENTERED = 'text-anchor="middle"';
const GROCERIES = [
  'Bread',
  'Lemons',
  'Olive oil',
  'Rice',
  'Coffee',
  'Tomatoes',
  'Basil',
  'Yogurt',
  'Honey',
  'Oats',
];

export const SAMPLE_WIDGETS: SampleWidget[] = [
  createWidget(['Calendar', 'Up next'], [2, 2], ['#F6F2EC', '#22201D'], (_, height) => [
    drawText(16, 30, 13, 'SATURDAY', `fill="#C0392B" ${MEDIUM}`),
    drawText(16, 34 + height * 0.18, height * 0.2, '9'),
    `<rect x="16" y="${height - 50}" width="3" height="34" fill="#C0392B"/>`,
    drawText(27, height - 37, 14, 'Market run', MEDIUM),
    drawText(27, height - 18, 13, '11:00 – 12:00'),
  ]),
  createWidget(['Calendar', 'Month'], [4, 3], ['#F6F2EC', '#22201D'], (width, height) =>
    createRange(31).map((index) => {
      const x = (((index + 4) % 7) + 1) * (width / 8);
      const y = (Math.floor((index + 4) / 7) + 1) * (height / 6);
      return index === 8
        ? `<circle cx="${x}" cy="${y}" r="19" fill="#C0392B"/>${drawText(x, y + 7, 20, '9', `fill="#fff" ${CENTERED}`)}`
        : drawText(x, y + 7, 20, String(index + 1), CENTERED);
    }),
  ),
  createWidget(
    ['Clock', 'World clock'],
    [2, 1],
    ['#1B2440', '#FFFFFF'],
    (width, height) => [
      drawText(width / 2, height / 2 + 3, 26, '18:41', `${CENTERED} ${LIGHT}`),
      drawText(width / 2, height / 2 + 20, 12, 'Tokyo', CENTERED),
    ],
    { needsConfiguration: true, isReconfigurable: true },
  ),
  createWidget(['Music', 'Now playing'], [4, 1], ['#3A1420', '#FFE3E8'], (width, height) => [
    drawText(20, height / 2 - 3, 16, 'Morning walk', MEDIUM),
    drawText(20, height / 2 + 16, 13, 'Playlist · 24 songs'),
    drawGlyph(width - 62, height / 2 - 22, 44, mdiPlayCircle),
  ]),
  {
    ...createWidget(['Notes', 'Checklist'], [2, 2], ['#FFF4C7', '#3B3210'], () => [
      drawText(16, 32, 15, 'Groceries', MEDIUM),
      ...GROCERIES.map(
        (text, index) =>
          `<circle cx="23" cy="${57 + index * 30}" r="6" fill="none" stroke="#8C7A2E"/>${drawText(38, 62 + index * 30, 14, text)}`,
      ),
    ]),
    contentHeight: 356,
  },
  createWidget(['Weather', 'Today'], [2, 2], ['#346CC0', '#FFFFFF'], (width, height) => [
    drawText(16, 35, 14, 'Lisbon', MEDIUM),
    drawGlyph(width - 44, 16, 28, mdiWeatherPartlyCloudy),
    drawText(16, height - 44, Math.min(58, height * 0.3), '17°', LIGHT),
    drawText(16, height - 20, 13, width < 170 ? 'Partly cloudy' : 'Partly cloudy · 19° / 11°'),
  ]),
  createWidget(['Weather', 'Forecast'], [5, 1], ['#346CC0', '#FFFFFF'], (width, height) =>
    ['Sun', 'Mon', 'Tue', 'Wed', 'Thu'].flatMap((day, index) => [
      drawText(((index + 0.5) * width) / 5, height / 2 - 6, 12, day, CENTERED),
      drawText(
        ((index + 0.5) * width) / 5,
        height / 2 + 16,
        18,
        `${15 + ((index * 3) % 5)}°`,
        CENTERED,
      ),
    ]),
  ),
];

export function getSampleProvider(label: string): WidgetProvider {
  const widget = SAMPLE_WIDGETS.find(({ provider }) => provider.label === label);
  if (widget === undefined) {
    throw new RangeError(`label must name a sample widget, received "${label}"`);
  }
  return widget.provider;
}
