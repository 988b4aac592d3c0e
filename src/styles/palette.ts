/** Each colour carries white text at 4.5:1, and has 3:1 against the surface of both themes. */
export const PALETTE = [
  "#3F7F2A",
  "#A344BE",
  "#B8560A",
  "#5B6B8C",
  "#C03C7A",
  "#1F6FD0",
  "#7650E0",
  "#0E7F78",
] as const;

/** Returns the colour of a user or a project. It depends on id alone, so all devices agree. */
export function getPaletteColor(id: string): string {
  let hash = 0;
  for (const character of id) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return PALETTE[hash % PALETTE.length] ?? PALETTE[0];
}

/** Successive hues this far apart never repeat, and neighbours differ the most. */
const GOLDEN_ANGLE_DEGREES = 137.5;

/**
 * Gives each id a colour of its own, for a chart: its palette colour unless another id has taken
 * it, then an unused one, and a lighter generated one once the palette is exhausted.
 */
export function assignDistinctColors(ids: string[]): Map<string, string> {
  const sortedIds = [...ids].sort();
  const unusedColors = new Set<string>(PALETTE);
  const colorsById = new Map<string, string>();

  for (const id of sortedIds) {
    const color = getPaletteColor(id);
    if (unusedColors.delete(color)) colorsById.set(id, color);
  }
  const spareColors = [...unusedColors];
  sortedIds
    .filter((id) => !colorsById.has(id))
    .forEach((id, index) => {
      const hue = (index * GOLDEN_ANGLE_DEGREES) % 360;
      colorsById.set(id, spareColors[index] ?? `hsl(${hue}, 60%, 64%)`);
    });
  return colorsById;
}
