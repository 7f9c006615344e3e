// Generates the launcher and launch screen icons of both platforms from assets/app-icon.svg.
import { readFileSync, writeFileSync } from 'node:fs';

import { formatVectorDrawable } from './icons/formatVectorDrawable.mjs';
import { parseIconSvg } from './icons/parseIconSvg.mjs';
import { renderIconPng } from './icons/renderIconPng.mjs';

const IOS_ASSETS_PATH = 'ios/RackGauge/Images.xcassets';
const ANDROID_RESOURCES_PATH = 'android/app/src/main/res';

const LAUNCH_ICON_SIZE = 72;
const LEGACY_ICON_DP = 48;
const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** A launcher masks the 108 dp layers to 72 dp. At 60 dp, the artwork clears a circular mask. */
const ADAPTIVE_LAYOUT = { iconDp: 60, canvasDp: 108 };
/** The splash screen of Android 12 and later draws its icon drawable at 288 dp. */
const SPLASH_LAYOUT = { iconDp: LAUNCH_ICON_SIZE, canvasDp: 288 };

/** A themed icon uses only alpha, so the fills merge into one path where overlaps become holes. */
function getMonochromeShapes(shapes) {
  const strokes = shapes.filter(shape => shape.strokeWidth !== undefined);
  const fills = shapes.filter(shape => shape.strokeWidth === undefined);
  const mergedFill = { pathData: fills.map(shape => shape.pathData).join(' ') };
  return [...strokes, mergedFill].map(shape => ({ ...shape, color: '#000000' }));
}

function writeIosIcons(icon) {
  writeFileSync(
    `${IOS_ASSETS_PATH}/AppIcon.appiconset/AppIcon.png`,
    renderIconPng(icon, { sizePx: 1024, isOpaque: true }),
  );
  for (const scale of [2, 3]) {
    writeFileSync(
      `${IOS_ASSETS_PATH}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      renderIconPng(icon, { sizePx: LAUNCH_ICON_SIZE * scale }),
    );
  }
}

/** API 24 and 25 do not support adaptive icons. */
function writeAndroidLegacyIcons(icon) {
  for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
    writeFileSync(
      `${ANDROID_RESOURCES_PATH}/mipmap-${density}/ic_launcher.png`,
      renderIconPng(icon, { sizePx: LEGACY_ICON_DP * scale }),
    );
  }
}

function writeAndroidDrawables({ size, background, foreground }) {
  function writeDrawable(name, shapes, layout) {
    writeFileSync(
      `${ANDROID_RESOURCES_PATH}/drawable/${name}.xml`,
      formatVectorDrawable(shapes, { sourceSize: size, ...layout }),
    );
  }

  const square = { pathData: `M0,0 h${size} v${size} h${-size}z`, color: background.color };
  const fullBleedLayout = { ...ADAPTIVE_LAYOUT, iconDp: ADAPTIVE_LAYOUT.canvasDp };
  writeDrawable('ic_launcher_background', [square], fullBleedLayout);
  writeDrawable('ic_launcher_foreground', foreground, ADAPTIVE_LAYOUT);
  writeDrawable('ic_launcher_monochrome', getMonochromeShapes(foreground), ADAPTIVE_LAYOUT);
  writeDrawable('launch_icon', [background, ...foreground], SPLASH_LAYOUT);
}

const appIcon = parseIconSvg(readFileSync('assets/app-icon.svg', 'utf8'));
writeIosIcons(appIcon);
writeAndroidLegacyIcons(appIcon);
writeAndroidDrawables(appIcon);
