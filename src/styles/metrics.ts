export const radii = { pill: 8, field: 12, button: 14, card: 16, sheet: 24, round: 999 };

export const MIN_TARGET_SIZE = 44;

/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;

export const ANIMATION_DURATION_MS = 220;

/** Returns the hitSlop that extends a control of the given size to MIN_TARGET_SIZE. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TARGET_SIZE - size) / 2);
}
