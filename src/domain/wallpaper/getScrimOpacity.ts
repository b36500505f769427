/** White text has a contrast ratio of at least 4.5 on a background up to this luminance. */
const MAX_BACKGROUND_LUMINANCE = 0.175;
const DISPLAY_GAMMA = 2.2;
/** A dark wallpaper can still have light areas. */
const MIN_OPACITY = 0.2;
const UNKNOWN_WALLPAPER_OPACITY = 0.35;

/** Returns the opacity of the black layer that makes white text legible on the wallpaper. */
export function getScrimOpacity(wallpaperLuminance: number | null): number {
  if (wallpaperLuminance === null) {
    return UNKNOWN_WALLPAPER_OPACITY;
  }
  return Math.max(
    MIN_OPACITY,
    1 - (MAX_BACKGROUND_LUMINANCE / wallpaperLuminance) ** (1 / DISPLAY_GAMMA),
  );
}
