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
