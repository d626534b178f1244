/** Beyond this the phone points at a table or a floor, and has no horizon. */
const FLAT_FROM = 0.8;

/** Degrees clockwise from the nearest upright or sideways hold, or null where the device lies flat. */
export function rollOf({ x, y, z }: { x: number; y: number; z: number }): number | null {
  if (Math.abs(z) >= FLAT_FROM * Math.hypot(x, y, z)) return null;
  const degrees = (Math.atan2(x, -y) * 180) / Math.PI;
  return degrees - 90 * Math.round(degrees / 90);
}
