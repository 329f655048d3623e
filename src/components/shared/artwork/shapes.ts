/** A crescent of radius 50 around the origin. */
export const MOON_PATH = 'M4-49.8A50 50 0 1 0 48 14A40 40 0 0 1 4-49.8Z';

export function buildSparklePath(x: number, y: number, radius: number): string {
  const centre = `Q${x} ${y}`;
  return `M${x} ${y - radius}${centre} ${x + radius} ${y}${centre} ${x} ${y + radius}${centre} ${x - radius} ${y}${centre} ${x} ${y - radius}Z`;
}
