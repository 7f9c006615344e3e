import type {
  Bounds,
  GroupShape,
  Point,
  PolygonShape,
  RectShape,
  Shape,
  StrokeShape,
  StrokeStyle,
} from './scene';

const QUARTER_ARC_SEGMENT_COUNT = 16;

/** `firstX` and `secondX` may be in either order, so that mirrored parts share one formula. */
export function createBounds(firstX: number, secondX: number, top: number, bottom: number): Bounds {
  return { left: Math.min(firstX, secondX), right: Math.max(firstX, secondX), top, bottom };
}

export function createCenteredBounds(x: number, y: number, width: number, height: number): Bounds {
  return createBounds(x - width / 2, x + width / 2, y - height / 2, y + height / 2);
}

export function inflateBounds({ left, top, right, bottom }: Bounds, distance: number): Bounds {
  return createBounds(left - distance, right + distance, top - distance, bottom + distance);
}

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function createRect(bounds: Bounds, color: string, radius = 0): RectShape {
  return { type: 'rect', bounds, color, radius };
}

export function createCircle(x: number, y: number, radius: number, color: string): RectShape {
  return createRect(createCenteredBounds(x, y, 2 * radius, 2 * radius), color, radius);
}

export function createPolygon(points: Point[], color: string): PolygonShape {
  return { type: 'polygon', points, color };
}

export function createSegment(x1: number, y1: number, x2: number, y2: number): Point[] {
  return [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];
}

export function createStroke(polylines: Point[][], style: StrokeStyle): StrokeShape {
  return { type: 'stroke', polylines, style };
}

export function createGroup(shapes: Shape[], x: number, y: number, scale = 1): GroupShape {
  return { type: 'group', origin: { x, y }, scale, shapes };
}

export function getRectOutline({ left, top, right, bottom }: Bounds): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
    { x: left, y: top },
  ];
}

/** Returns a quarter ellipse that leaves `start` horizontally and reaches `end` vertically. */
export function getQuarterArc(start: Point, end: Point): Point[] {
  return Array.from({ length: QUARTER_ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (index / QUARTER_ARC_SEGMENT_COUNT) * (Math.PI / 2);
    return {
      x: start.x + (end.x - start.x) * Math.sin(angle),
      y: end.y - (end.y - start.y) * Math.cos(angle),
    };
  });
}

/** Appends `opacity`, from 0 to 1, to a "#RRGGBB" `color`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
