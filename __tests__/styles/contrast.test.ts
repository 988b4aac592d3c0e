import { darkColors, lightColors } from "@/styles/colors";
import { PALETTE } from "@/styles/palette";
import { tones } from "@/styles/tones";

/** WCAG 2 relative luminance of a #rrggbb colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combineColors = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...combineColors(
    ["text", "textSecondary", "primary", "danger"],
    ["background", "surface", "surfaceMuted"],
  ),
  ...combineColors(["onHeader", "onHeaderMuted"], ["header", "headerField"]),
  ...combineColors(["onPrimaryFill"], ["primaryFill", "alertFill"]),
  ...combineColors(["onToast", "toastAction"], ["toast"]),
  ...Object.values(tones)
    .filter((tone) => tone !== tones.neutral)
    .map((tone) => [tone.foreground, tone.background]),
  ["onHeaderActive", "headerActive"],
  ["textSecondary", "border"],
  ["text", "surfaceRaised"],
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s theme", (_name, colors) => {
  it.each(TEXT_PAIRS)("gives %s text 4.5:1 on %s", (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(PALETTE)("gives initials 4.5:1 on %s", (color) => {
    expect(getContrast(colors.onPrimaryFill, color)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([...PALETTE, colors.priorityHigh])("gives a shape in %s 3:1 on the surface", (color) => {
    expect(getContrast(color, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
