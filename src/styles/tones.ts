import type { ColorName } from "./colors";

/** Pairs of colours for tinted surfaces. Each pair has a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  primary: { foreground: "primary", background: "primarySoft" },
  success: { foreground: "success", background: "successSoft" },
  warning: { foreground: "warning", background: "warningSoft" },
  danger: { foreground: "danger", background: "dangerSoft" },
  info: { foreground: "info", background: "infoSoft" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
