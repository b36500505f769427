import type { ViewStyle } from 'react-native';

import { DIRECTION_SIGN } from '../../../constants/direction';

/** In dp. `x` is measured from the start edge, so it is mirrored in a right-to-left locale. */
export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}

export function getCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** Shrinks `rect` by `inset` on every side. A negative `inset` grows it. */
export function insetRect({ x, y, width, height }: Rect, inset: number): Rect {
  'worklet';
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', start: x, top: y, width, height };
}

interface AnimatedRectStyle {
  width: number;
  height: number;
  transform: [{ translateX: number }, { translateY: number }];
}

/** Moves an absolutely positioned view from its parent's origin to `rect`. */
export function getAnimatedRectStyle({ x, y, width, height }: Rect): AnimatedRectStyle {
  'worklet';
  return { width, height, transform: [{ translateX: x * DIRECTION_SIGN }, { translateY: y }] };
}
