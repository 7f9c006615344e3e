import { getRackSide } from '../fit/cableSides';
import {
  LENGTH_LIMITS,
  MOUNTING_TYPES,
  RACK_SIDES,
  type Mounting,
  type MountingType,
} from '../fit/schemas';
import { formatLength } from '../length/formatLength';
import { RAIL_KIT_COLUMNS, type DeviceCells } from './deviceColumns';
import { RowError, type Field, type Rounding } from './importErrors';
import { createKeywordParser, listTranslations } from './keywords';
import { createFieldError, getField, hasValue, parseLengthField } from './parseFields';

const MOUNTING_KEYWORDS: Record<MountingType, string> = {
  bothRails: 'both rails',
  railKit: 'rail kit',
  singleRail: 'single rail',
};

const parseMountingKeyword = createKeywordParser(MOUNTING_TYPES, type => [
  MOUNTING_KEYWORDS[type],
  ...(type === 'singleRail' ? [] : listTranslations(({ fit }) => fit.mounting[type])),
]);

/** The app's labels for singleRail name the rail: "Front rail only", "Rear rail only". */
const parseSingleRailLabel = createKeywordParser(RACK_SIDES, rail =>
  listTranslations(({ fit }) => fit.mounting.singleRail[rail]),
);

export function formatMountingCells(mounting: Mounting): DeviceCells {
  if (mounting.type !== 'railKit') return { mounting: MOUNTING_KEYWORDS[mounting.type] };
  return {
    mounting: MOUNTING_KEYWORDS.railKit,
    minSpacingMm: formatLength(mounting.minSpacingMm),
    maxSpacingMm: formatLength(mounting.maxSpacingMm),
    kitDepthMm: mounting.kitDepthMm === undefined ? '' : formatLength(mounting.kitDepthMm),
  };
}

function parseMountingType(field: Field, isReversed: boolean): MountingType {
  const type = parseMountingKeyword(field.value);
  if (type) return type;

  const rail = parseSingleRailLabel(field.value);
  if (!rail) throw new RowError({ code: 'unknownMounting', field });
  if (rail !== getRackSide('face', isReversed)) {
    throw new RowError({ code: 'railContradictsReversed', field });
  }
  return 'singleRail';
}

function parseRailKit(cells: DeviceCells, roundings: Rounding[]): Mounting {
  const parseKitLength = (column: (typeof RAIL_KIT_COLUMNS)[number]): number =>
    parseLengthField(getField(cells, column), LENGTH_LIMITS.railKit, roundings);

  const minSpacingMm = parseKitLength('minSpacingMm');
  const maxSpacingMm = parseKitLength('maxSpacingMm');
  if (maxSpacingMm < minSpacingMm) {
    const field = getField(cells, 'maxSpacingMm');
    throw createFieldError(field, { code: 'belowMinSpacing', limitMm: minSpacingMm });
  }
  const kitDepthMm = hasValue(cells.kitDepthMm) ? parseKitLength('kitDepthMm') : undefined;
  return { type: 'railKit', minSpacingMm, maxSpacingMm, kitDepthMm };
}

/** A column that `cells` lacks keeps its value in `current`. Throws RowError. */
export function parseMountingCells(
  cells: DeviceCells,
  current: Mounting,
  isReversed: boolean,
  roundings: Rounding[],
): Mounting {
  const filledKitColumn = RAIL_KIT_COLUMNS.find(column => hasValue(cells[column]));

  let type = current.type;
  if (hasValue(cells.mounting)) type = parseMountingType(getField(cells, 'mounting'), isReversed);
  else if (filledKitColumn) type = 'railKit';
  else if (cells.mounting !== undefined) type = 'bothRails';

  if (type === 'railKit') {
    return parseRailKit({ ...formatMountingCells(current), ...cells }, roundings);
  }
  if (filledKitColumn) {
    throw new RowError({ code: 'unusedKitValue', field: getField(cells, filledKitColumn) });
  }
  return { type };
}
