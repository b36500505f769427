const PROJECTION_SECONDS = 0.2;

/** Returns where a released surface would coast to. `velocity` is in units per second. */
export function projectPosition(position: number, velocity: number): number {
  'worklet';
  return position + velocity * PROJECTION_SECONDS;
}
