import { getSpacingVerdict, type CheckResult } from '../fit/computeFit';
import { describeSpacingViolation, describeUncheckedItems } from '../fit/describeFit';
import type { CheckInput } from '../fit/schemas';
import { createLabel } from './createLabel';
import { CANVAS_PADDING, type DiagramLayout } from './diagramLayout';
import { LABEL_GAP } from './labelPositions';
import { OBLIQUE_OFFSET } from './oblique';
import type { SceneOptions, Shape, TextRun } from './scene';
import { createPill, getPillWidth, type PillColors } from './textShapes';

const NOTES_CENTER_Y = 137;
const NOTE_PITCH = 20;

interface Note {
  label: TextRun;
  colors: PillColors;
}

function measureNotes(input: CheckInput, result: CheckResult, options: SceneOptions): Note[] {
  const { palette, t } = options;
  const violationText = describeSpacingViolation(input, result, t);
  const uncheckedText = describeUncheckedItems(result, t);

  const notes: Note[] = [];
  if (violationText) {
    const verdict = getSpacingVerdict(result.spacingViolation);
    notes.push({
      label: createLabel(options, violationText, 'strong', palette.onZone[verdict]),
      colors: { fill: palette.zone[verdict] },
    });
  }
  if (uncheckedText) {
    notes.push({
      label: createLabel(options, uncheckedText, 'plain', palette.mutedLabel),
      colors: { fill: palette.background, border: palette.frame },
    });
  }
  return notes;
}

/**
 * Builds the spacing violation and the unchecked items as pills below the device. They are centered
 * between the rails, or start at the front rail when they are wider than the rail spacing.
 */
export function buildNoteLabels(
  input: CheckInput,
  result: CheckResult,
  { rails }: DiagramLayout,
  options: SceneOptions,
): Shape[] {
  const notes = measureNotes(input, result, options);
  const halfWidth = (Math.max(0, ...notes.map(note => getPillWidth(note.label))) + LABEL_GAP) / 2;
  const midpointX = (rails.front.right + rails.rear.left) / 2;
  const preferredX = Math.max(midpointX, rails.front.right + halfWidth);
  const maxRight = options.width - CANVAS_PADDING - OBLIQUE_OFFSET.x - LABEL_GAP;
  const centerX = Math.min(preferredX, maxRight - halfWidth);
  const firstY = NOTES_CENTER_Y - (NOTE_PITCH * (notes.length - 1)) / 2;

  return notes.flatMap(({ label, colors }, index) =>
    createPill(label, centerX, firstY + NOTE_PITCH * index, colors),
  );
}
