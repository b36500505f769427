/** How long a removal can be undone, which is also how long its toast shows. */
export const UNDO_TIMEOUT_MS = 6_000;
export const TOAST_DURATION_MS = 4_000;
export const LONG_PRESS_DELAY_MS = 400;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const PRESSED_ICON_SCALE = 0.85;
export const PRESS_SPRING = { mass: 0.6, stiffness: 420, damping: 20 };
/** Settles a surface that followed the finger. */
export const SETTLE_SPRING = { mass: 1, stiffness: 380, damping: 36, overshootClamping: true };
/** Lands a dropped item. It has a duration, because the item takes no taps until it ends. */
export const DROP_SPRING = { duration: 160, dampingRatio: 0.85 };
