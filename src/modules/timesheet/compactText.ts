import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

/** Props of a Text that must stay on one line in a fixed width. */
export const COMPACT_TEXT = {
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};
