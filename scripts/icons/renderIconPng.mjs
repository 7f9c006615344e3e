import initializeCanvasKit from 'canvaskit-wasm';

const CanvasKit = await initializeCanvasKit();
const BYTES_PER_PIXEL = 4;

function drawShape(canvas, { pathData, color, strokeWidth }) {
  const paint = new CanvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(CanvasKit.parseColorString(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(CanvasKit.PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(CanvasKit.StrokeCap.Round);
  }
  canvas.drawPath(CanvasKit.Path.MakeFromSVGString(pathData), paint);
}

/** With isOpaque, the background fills the corners and the PNG has no alpha channel. */
export function renderIconPng(icon, { sizePx, isOpaque = false }) {
  const canvas = CanvasKit.MakeSurface(sizePx, sizePx).getCanvas();
  canvas.clear(
    isOpaque ? CanvasKit.parseColorString(icon.background.color) : CanvasKit.TRANSPARENT,
  );
  canvas.scale(sizePx / icon.size, sizePx / icon.size);
  for (const shape of [icon.background, ...icon.foreground]) drawShape(canvas, shape);

  const imageInfo = {
    width: sizePx,
    height: sizePx,
    colorType: CanvasKit.ColorType.RGBA_8888,
    colorSpace: CanvasKit.ColorSpace.SRGB,
    alphaType: isOpaque ? CanvasKit.AlphaType.Opaque : CanvasKit.AlphaType.Unpremul,
  };
  const pixels = canvas.readPixels(0, 0, imageInfo);
  return CanvasKit.MakeImage(imageInfo, pixels, sizePx * BYTES_PER_PIXEL).encodeToBytes();
}
