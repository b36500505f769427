/** All values are in dp. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADII = { tile: 12, input: 14, card: 20, sheet: 24, dock: 26, pill: 999 } as const;

export const SCREEN_PADDING = SPACING.xl;
export const BORDER_WIDTH = 1;
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;
export const MIN_ROW_HEIGHT = 60;
export const APP_ICON_SIZE = 56;
/** The corner radius of an app icon or icon tile, as a fraction of its size. */
export const ICON_RADIUS_RATIO = 0.29;
/** Screens and sheets are centered at this width on a tablet. */
export const CENTERED_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
/** Below this window height, screens use their compact layout. */
export const SHORT_WINDOW_HEIGHT = 720;
/** How far a finger moves before a swipe starts. */
export const SWIPE_SLOP = 12;
export const ICON_LABEL_GAP = 5;
