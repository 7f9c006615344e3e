import type { TFunction } from 'i18next';

import type { DiagramPalette } from '../theme/diagramPalettes';
import type { FontWeight } from '../theme/tokens';

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface FontStyle {
  fontSize: number;
  weight: FontWeight;
  letterSpacing?: number;
}

export interface TextStyle extends FontStyle {
  color: string;
}

/** Returns the width of one line of `text`, in scene units. */
export type MeasureTextWidth = (text: string, style: FontStyle) => number;

/** One measured line of text. */
export interface TextRun {
  text: string;
  style: TextStyle;
  width: number;
}

export interface RectShape {
  type: 'rect';
  bounds: Bounds;
  color: string;
  /** Makes the fill a vertical gradient from `color` to this color. */
  bottomColor?: string;
  radius: number;
}

export interface PolygonShape {
  type: 'polygon';
  points: Point[];
  color: string;
}

export interface StrokeStyle {
  color: string;
  width: number;
  /** The lengths of a dash and of the gap after it. */
  dash?: [number, number];
  hasRoundCaps?: boolean;
}

export interface StrokeShape {
  type: 'stroke';
  polylines: Point[][];
  style: StrokeStyle;
}

export interface TextShape extends TextRun {
  type: 'text';
  left: number;
  centerY: number;
}

/** Scales `shapes` about their origin, then moves that origin to `origin`. */
export interface GroupShape {
  type: 'group';
  origin: Point;
  scale: number;
  shapes: Shape[];
}

export type Shape = RectShape | PolygonShape | StrokeShape | TextShape | GroupShape;

/** A drawing as plain data. `shapes` are ordered back to front. */
export interface Scene {
  width: number;
  height: number;
  shapes: Shape[];
}

/** The parameters of every scene builder that draws text. */
export interface SceneOptions {
  width: number;
  palette: DiagramPalette;
  t: TFunction;
  measureTextWidth: MeasureTextWidth;
}
