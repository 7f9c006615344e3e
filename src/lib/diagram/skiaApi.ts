import type { PaintStyle, Skia, StrokeCap, StrokeJoin, TileMode } from '@shopify/react-native-skia';

// Skia's entry module imports react-native. The drawing code imports only types from it and takes
// the API object as a parameter, so that the benchmarks can run it in plain Node.
export type SkiaApi = typeof Skia;

// The type annotations make the compiler check each value against Skia's enum.
export const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
export const STROKE_CAP_BUTT: StrokeCap.Butt = 0;
export const STROKE_CAP_ROUND: StrokeCap.Round = 1;
export const STROKE_JOIN_ROUND: StrokeJoin.Round = 1;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;

/** Calls `operation`, then disposes `resource`: CanvasKit objects are not garbage collected. */
export function runAndDispose<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  operation: (resource: Resource) => Result,
): Result {
  try {
    return operation(resource);
  } finally {
    resource.dispose();
  }
}
