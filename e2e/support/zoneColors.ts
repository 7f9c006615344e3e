import { PNG } from 'pngjs';

type ZoneColor = 'green' | 'amber' | 'red';

/** The part of the image width, at each edge, that holds a clearance zone. */
const EDGE_FRACTION = 0.2;
const MIN_CHANNEL_DIFFERENCE = 30;

function classifyPixel([red, green, blue]: Buffer): ZoneColor | null {
  if (green - red > MIN_CHANNEL_DIFFERENCE && green > blue) return 'green';
  if (red < green || red - blue < MIN_CHANNEL_DIFFERENCE) return null;
  // Amber has a hue above 20 degrees.
  return green - blue > (red - blue) / 3 ? 'amber' : 'red';
}

function findDominantColor(image: PNG, startX: number, y: number): ZoneColor | undefined {
  const pixelCounts = new Map<ZoneColor, number>();
  for (let x = startX; x < startX + Math.floor(image.width * EDGE_FRACTION); x++) {
    const offset = 4 * (y * image.width + x);
    const color = classifyPixel(image.data.subarray(offset, offset + 3));
    if (color) pixelCounts.set(color, (pixelCounts.get(color) ?? 0) + 1);
  }
  return [...pixelCounts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

/** Returns the colors of the front and rear zones on pixel row `y` of a PNG. */
export function readZoneColors(pngBytes: Buffer, y: number): (ZoneColor | undefined)[] {
  const image = PNG.sync.read(pngBytes);
  return [0, Math.ceil(image.width * (1 - EDGE_FRACTION))].map(startX =>
    findDominantColor(image, startX, y),
  );
}
