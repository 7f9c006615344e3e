import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';

/** Returns the red, green, blue and alpha values of one pixel, each from 0 to 255. */
export function readPixel(image: SkImage, x: number, y: number): number[] {
  const pixel = image.readPixels(Math.floor(x), Math.floor(y), {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!pixel) throw new RangeError(`The pixel (${x}, ${y}) is outside the image`);
  return Array.from(pixel);
}
