import { drawScene } from '../diagram/drawScene';
import type { Scene } from '../diagram/scene';
import { runAndDispose, type SkiaApi } from '../diagram/skiaApi';
import type { TextRenderer } from '../diagram/textRenderer';
import { reportPalette } from '../theme/diagramPalettes';

export const IMAGE_WIDTH_PX = 1600;

/** Renders `scene` over opaque white and returns the PNG as base64. Throws when Skia fails. */
export function encodeScenePng(skia: SkiaApi, scene: Scene, textRenderer: TextRenderer): string {
  const scale = IMAGE_WIDTH_PX / scene.width;
  const heightPx = Math.ceil(scene.height * scale);
  const size = `${IMAGE_WIDTH_PX} x ${heightPx} px`;
  // Surface.Make renders on the CPU, so heightPx is not limited by the GPU's texture size.
  const surface = skia.Surface.Make(IMAGE_WIDTH_PX, heightPx);
  if (!surface) throw new Error(`Skia could not allocate a surface of ${size}`);

  const base64 = runAndDispose(surface, () => {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color(reportPalette.background));
    canvas.scale(scale, scale);
    drawScene(skia, canvas, scene, textRenderer);
    return runAndDispose(surface.makeImageSnapshot(), image => image.encodeToBase64());
  });
  if (!base64) throw new Error(`Skia could not encode an image of ${size} as PNG`);
  return base64;
}
