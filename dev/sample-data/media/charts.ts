const WIDTH = 1200;
const HEIGHT = 780;

function renderSvg(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#1d1f3d"/>${shapes}</svg>`;
}

function getY(percentage: number): number {
  return HEIGHT * (1 - percentage / 100);
}

export function drawAreaChart(percentages: number[]): string {
  const stepWidth = WIDTH / (percentages.length - 1);
  const points = percentages.map((value, index) => `${index * stepWidth},${getY(value)}`).join(" ");
  return renderSvg(`
    <polygon points="0,${HEIGHT} ${points} ${WIDTH},${HEIGHT}" fill="#3b327d"/>
    <polyline points="${points}" fill="none" stroke="#a69eff" stroke-width="12" stroke-linejoin="round"/>`);
}

/** Draws the bars of `after` in a second colour, to the right of those of `before`. */
export function drawComparisonChart(before: number[], after: number[]): string {
  const stepWidth = WIDTH / (before.length + after.length + 1);
  const bars = [...before, ...after].map(
    (value, index) => `<rect x="${(index + 0.65) * stepWidth}" y="${getY(value)}"
      width="${stepWidth * 0.7}" height="${HEIGHT}" rx="14"
      fill="${index < before.length ? "#7a6ff0" : "#54d39a"}"/>`,
  );
  return renderSvg(bars.join(""));
}
