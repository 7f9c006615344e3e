import type { Bounds, GroupShape, Point, Scene, Shape } from '../src/lib/diagram/scene';
import { createBounds, inflateBounds } from '../src/lib/diagram/shapes';

/** Absorbs floating-point error where two bounds touch. */
const TOLERANCE = 0.01;

/** A shape outside any group, with its bounds in scene coordinates. */
interface FlatShape {
  type: Shape['type'];
  color: string;
  bounds: Bounds;
  text?: string;
}

function getEnclosingBounds(points: Point[]): Bounds {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

function flattenGroup({ origin, scale, shapes }: GroupShape): FlatShape[] {
  const toX = (x: number) => origin.x + x * scale;
  const toY = (y: number) => origin.y + y * scale;
  return shapes.flatMap(flattenShape).map(shape => {
    const { left, right, top, bottom } = shape.bounds;
    return {
      ...shape,
      bounds: { left: toX(left), right: toX(right), top: toY(top), bottom: toY(bottom) },
    };
  });
}

function flattenShape(shape: Shape): FlatShape[] {
  const { type } = shape;
  switch (type) {
    case 'rect':
      return [shape];
    case 'polygon':
      return [{ type, color: shape.color, bounds: getEnclosingBounds(shape.points) }];
    case 'stroke': {
      const { color, width } = shape.style;
      return [
        {
          type,
          color,
          bounds: inflateBounds(getEnclosingBounds(shape.polylines.flat()), width / 2),
        },
      ];
    }
    case 'text': {
      const { text, left, width, centerY, style } = shape;
      const top = centerY - style.fontSize / 2;
      const bounds = createBounds(left, left + width, top, top + style.fontSize);
      return [{ type, color: style.color, bounds, text }];
    }
    case 'group':
      return flattenGroup(shape);
  }
}

export function listShapes(scene: Scene): FlatShape[] {
  return scene.shapes.flatMap(flattenShape);
}

export function listLabels(scene: Scene): FlatShape[] {
  return listShapes(scene).filter(shape => shape.text);
}

export function listTexts(scene: Scene): string[] {
  return listShapes(scene).flatMap(shape => shape.text ?? []);
}

export function getLabelBounds(scene: Scene, text: string): Bounds {
  const label = listLabels(scene).find(shape => shape.text === text);
  if (!label) throw new Error(`The scene has no label with the text "${text}"`);
  return label.bounds;
}

/** Returns the bounds that enclose every shape of `color`. */
export function getColorBounds(scene: Scene, color: string): Bounds {
  const shapes = listShapes(scene).filter(shape => shape.color === color);
  if (shapes.length === 0) throw new Error(`The scene has no shape with the color ${color}`);
  return getEnclosingBounds(
    shapes.flatMap(({ bounds }) => [
      { x: bounds.left, y: bounds.top },
      { x: bounds.right, y: bounds.bottom },
    ]),
  );
}

function isOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
  );
}

/** Returns the color of the topmost rectangle under the label with `text`. */
export function getLabelBackground(scene: Scene, text: string): string | undefined {
  const bounds = getLabelBounds(scene, text);
  return listShapes(scene)
    .filter(shape => shape.type === 'rect' && isOverlapping(shape.bounds, bounds))
    .at(-1)?.color;
}

/** Describes each shape that leaves the canvas, and each label that a later label or pill covers. */
export function findLayoutErrors(scene: Scene): string[] {
  const shapes = listShapes(scene);
  const canvas = inflateBounds(createBounds(0, scene.width, 0, scene.height), TOLERANCE);
  const errors: string[] = [];

  shapes.forEach(({ type, text, bounds }, index) => {
    const isInside =
      bounds.left >= canvas.left &&
      bounds.right <= canvas.right &&
      bounds.top >= canvas.top &&
      bounds.bottom <= canvas.bottom;
    if (!isInside) errors.push(`${text ?? type} at ${JSON.stringify(bounds)} leaves the canvas`);
    if (!text) return;

    for (const other of shapes.slice(index + 1)) {
      const isFilled = other.type === 'text' || other.type === 'rect';
      if (isFilled && isOverlapping(bounds, other.bounds)) {
        errors.push(`${other.text ?? other.type} overlaps ${text}`);
      }
    }
  });
  return errors;
}
