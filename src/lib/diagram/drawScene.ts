import type {
  SkCanvas,
  SkColor,
  SkPaint,
  SkPathBuilder,
  SkPicture,
} from '@shopify/react-native-skia';

import type { GroupShape, Point, RectShape, Scene, Shape, StrokeShape } from './scene';
import {
  PAINT_STYLE_STROKE,
  runAndDispose,
  STROKE_CAP_BUTT,
  STROKE_CAP_ROUND,
  STROKE_JOIN_ROUND,
  TILE_MODE_CLAMP,
  type SkiaApi,
} from './skiaApi';
import type { TextRenderer } from './textRenderer';

/** The paints and the path builder are reused by every shape of a scene. */
interface DrawContext {
  skia: SkiaApi;
  canvas: SkCanvas;
  textRenderer: TextRenderer | null;
  fillPaint: SkPaint;
  strokePaint: SkPaint;
  pathBuilder: SkPathBuilder;
}

/** Bounded by the size of the palettes. */
const parsedColors = new Map<string, SkColor>();

function getColor(skia: SkiaApi, cssColor: string): SkColor {
  const color = parsedColors.get(cssColor) ?? skia.Color(cssColor);
  parsedColors.set(cssColor, color);
  return color;
}

function drawRect({ skia, canvas, fillPaint }: DrawContext, shape: RectShape): void {
  const { left, top, right, bottom } = shape.bounds;
  const rect = { x: left, y: top, width: right - left, height: bottom - top };
  const color = getColor(skia, shape.color);
  const gradient = shape.bottomColor
    ? skia.Shader.MakeLinearGradient(
        { x: left, y: top },
        { x: left, y: bottom },
        [color, getColor(skia, shape.bottomColor)],
        [0, 1],
        TILE_MODE_CLAMP,
      )
    : null;

  fillPaint.setColor(color);
  fillPaint.setShader(gradient);
  canvas.drawRRect({ rect, rx: shape.radius, ry: shape.radius }, fillPaint);
  fillPaint.setShader(null);
  gradient?.dispose();
}

function drawPath({ canvas, pathBuilder }: DrawContext, points: Point[], paint: SkPaint): void {
  pathBuilder.addPoly(points, false);
  runAndDispose(pathBuilder.detach(), path => canvas.drawPath(path, paint));
}

function drawStroke(context: DrawContext, { polylines, style }: StrokeShape): void {
  const { skia, canvas, strokePaint } = context;
  const dashEffect = style.dash ? skia.PathEffect.MakeDash(style.dash, 0) : null;

  strokePaint.setColor(getColor(skia, style.color));
  strokePaint.setStrokeWidth(style.width);
  strokePaint.setStrokeCap(style.hasRoundCaps ? STROKE_CAP_ROUND : STROKE_CAP_BUTT);
  strokePaint.setPathEffect(dashEffect);
  for (const points of polylines) {
    const [start, end] = points;
    // Most polylines are single segments, which need no native path object.
    if (start && end && points.length === 2)
      canvas.drawLine(start.x, start.y, end.x, end.y, strokePaint);
    else drawPath(context, points, strokePaint);
  }
  dashEffect?.dispose();
}

function drawGroup(context: DrawContext, { origin, scale, shapes }: GroupShape): void {
  const { canvas } = context;
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(scale, scale);
  for (const shape of shapes) drawShape(context, shape);
  canvas.restore();
}

function drawShape(context: DrawContext, shape: Shape): void {
  switch (shape.type) {
    case 'rect':
      return drawRect(context, shape);
    case 'polygon':
      context.fillPaint.setColor(getColor(context.skia, shape.color));
      return drawPath(context, shape.points, context.fillPaint);
    case 'stroke':
      return drawStroke(context, shape);
    case 'text':
      return context.textRenderer?.drawText(context.canvas, shape);
    case 'group':
      return drawGroup(context, shape);
  }
}

/** Draws `scene` at the canvas origin. Text is skipped when `textRenderer` is null. */
export function drawScene(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: Scene,
  textRenderer: TextRenderer | null,
): void {
  const fillPaint = skia.Paint();
  const strokePaint = skia.Paint();
  strokePaint.setStyle(PAINT_STYLE_STROKE);
  strokePaint.setStrokeJoin(STROKE_JOIN_ROUND);
  const pathBuilder = skia.PathBuilder.Make();
  const context = { skia, canvas, textRenderer, fillPaint, strokePaint, pathBuilder };

  try {
    for (const shape of scene.shapes) drawShape(context, shape);
  } finally {
    fillPaint.dispose();
    strokePaint.dispose();
    pathBuilder.dispose();
  }
}

/** Records `scene` multiplied by `scale`. The caller owns the picture and disposes it. */
export function recordScenePicture(
  skia: SkiaApi,
  scene: Scene,
  textRenderer: TextRenderer | null,
  scale: number,
): SkPicture {
  return runAndDispose(skia.PictureRecorder(), recorder => {
    const size = { width: scene.width * scale, height: scene.height * scale };
    const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
    canvas.scale(scale, scale);
    drawScene(skia, canvas, scene, textRenderer);
    return recorder.finishRecordingAsPicture();
  });
}
