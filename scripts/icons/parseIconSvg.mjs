import { XMLParser } from 'fast-xml-parser';

function roundCoordinate(value) {
  return Number(value.toFixed(3));
}

function getRectPathData({ x = 0, y = 0, width, height, rx = 0 }) {
  const edgeWidth = roundCoordinate(width - 2 * rx);
  const edgeHeight = roundCoordinate(height - 2 * rx);
  const arc = `a${rx},${rx} 0 0 1`;
  return [
    `M${roundCoordinate(x + rx)},${y}`,
    `h${edgeWidth} ${arc} ${rx},${rx}`,
    `v${edgeHeight} ${arc} ${-rx},${rx}`,
    `h${-edgeWidth} ${arc} ${-rx},${-rx}`,
    `v${-edgeHeight} ${arc} ${rx},${-rx}z`,
  ].join(' ');
}

function getCirclePathData({ cx, cy, r }) {
  const arc = `a${r},${r} 0 1 1`;
  return `M${roundCoordinate(cx - r)},${cy} ${arc} ${2 * r},0 ${arc} ${-2 * r},0z`;
}

function getPathData(tagName, attributes) {
  if (tagName === 'rect') return getRectPathData(attributes);
  if (tagName === 'circle') return getCirclePathData(attributes);
  if (tagName === 'path') return attributes.d;
  throw new Error(`Unsupported SVG element <${tagName}>; expected rect, circle or path`);
}

/** Returns `{ pathData, color, strokeWidth }`. A shape without strokeWidth is filled. */
function parseShape({ ':@': attributes, ...element }) {
  const [tagName] = Object.keys(element);
  return {
    pathData: getPathData(tagName, attributes),
    color: attributes.stroke ?? attributes.fill,
    strokeWidth: attributes['stroke-width'],
  };
}

/** Parses a square SVG without groups, whose first element is the background. */
export function parseIconSvg(svgText) {
  const [root] = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseAttributeValue: true,
  }).parse(svgText);
  const [background, ...foreground] = root.svg.map(parseShape);
  const [, , size] = root[':@'].viewBox.split(' ').map(Number);
  return { size, background, foreground };
}
