function formatPath({ pathData, color, strokeWidth }) {
  const paintAttributes =
    strokeWidth === undefined
      ? { fillColor: color, fillType: 'evenOdd' }
      : { strokeColor: color, strokeWidth, strokeLineCap: 'round' };
  const attributeLines = Object.entries({ ...paintAttributes, pathData }).map(
    ([name, value]) => `            android:${name}="${value}"`,
  );
  return `        <path\n${attributeLines.join('\n')} />`;
}

/** Scales `shapes` from sourceSize units to iconDp and centers them on a canvas of canvasDp. */
export function formatVectorDrawable(shapes, { sourceSize, iconDp, canvasDp }) {
  const scale = iconDp / sourceSize;
  const offsetDp = (canvasDp - iconDp) / 2;
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/app-icon.svg by "npm run generate:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasDp}dp"
    android:height="${canvasDp}dp"
    android:viewportWidth="${canvasDp}"
    android:viewportHeight="${canvasDp}">
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${offsetDp}"
        android:translateY="${offsetDp}">
${shapes.map(formatPath).join('\n')}
    </group>
</vector>
`;
}
