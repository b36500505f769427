import { getScrimOpacity } from '../../../src/domain/wallpaper/getScrimOpacity';

const getLuminance = (grayLevel) => ((grayLevel + 0.055) / 1.055) ** 2.4;

it.each([0.1, 0.5, 0.6, 0.8, 1])(
  'gives white text a contrast of 4.5 on gray level %d',
  (grayLevel) => {
    const opacity = getScrimOpacity(getLuminance(grayLevel));

    expect(1.05 / (getLuminance(grayLevel * (1 - opacity)) + 0.05)).toBeGreaterThanOrEqual(4.5);
  },
);
