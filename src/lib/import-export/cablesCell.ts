import { getCableDeviceEnd, getRackSide, type DeviceEnd } from '../fit/cableSides';
import {
  CABLE_KINDS,
  LENGTH_LIMITS,
  MAX_CABLE_COUNT,
  RACK_SIDES,
  type CableSpec,
} from '../fit/schemas';
import { formatLength } from '../length/formatLength';
import { generateUuid } from '../records/metadata';
import { normalizeText } from '../search/normalizeText';
import { RowError, type Field, type Rounding } from './importErrors';
import { createKeywordParser, listTranslations } from './keywords';
import { hasValue, parseLengthField } from './parseFields';

export const CABLE_SEPARATOR = ' | ';

/** A comma before a digit is a decimal comma. */
const SEPARATOR_PATTERN = /[|｜;；\n]|[,，、](?![\d０-９])/;

/** Captures the kind, connector length, bend radius and optional side of "dac 40+30 rear". */
const CABLE_PATTERN = /^([^\d.,+-]+)([\d.,-][^+]*)\+([^+]*\d\s*(?:mm)?)(\D*)$/;

const DEVICE_END_SPELLINGS: Record<DeviceEnd, string[]> = {
  face: ['face', '機器正面'],
  back: ['back', '機器後部'],
};

const parseCableKind = createKeywordParser(CABLE_KINDS, kind => [
  ...listTranslations(({ fit }) => fit.cableKind[kind]),
  ...listTranslations(({ fit }) => fit.part[kind]),
  ...(kind === 'fiber' ? [kind, 'fibre'] : [kind]),
]);
const parseDeviceEnd = createKeywordParser<DeviceEnd>(
  ['face', 'back'],
  end => DEVICE_END_SPELLINGS[end],
);
const parseRackSide = createKeywordParser(RACK_SIDES, side => [
  side,
  ...listTranslations(({ fit }) => fit.side[side]),
]);

function parseCableSide(sideText: string, field: Field, isReversed: boolean): DeviceEnd {
  const deviceEnd = parseDeviceEnd(sideText);
  if (deviceEnd) return deviceEnd;

  const rackSide = parseRackSide(sideText);
  if (!rackSide) throw new RowError({ code: 'invalidCable', field });
  // The rear of a reversed device is at the front of the rack, so "rear" could mean either end.
  if (isReversed) throw new RowError({ code: 'ambiguousCableSide', field });
  return rackSide === 'front' ? 'face' : 'back';
}

function parseCable(text: string, isReversed: boolean, roundings: Rounding[]): CableSpec {
  const field: Field = { name: 'cables', value: text };
  const [, kindText = '', connectorText = '', bendText = '', sideText = ''] =
    CABLE_PATTERN.exec(normalizeText(text)) ?? [];
  const kind = parseCableKind(kindText);
  if (!kind) throw new RowError({ code: 'invalidCable', field });

  const defaultEnd = getCableDeviceEnd({ kind, isSideSwapped: false });
  const deviceEnd = sideText === '' ? defaultEnd : parseCableSide(sideText, field, isReversed);
  const parseCableLength = (name: Field['name'], value: string): number =>
    parseLengthField({ name, value: value.trim() }, LENGTH_LIMITS.cable, roundings);

  return {
    id: generateUuid(),
    kind,
    connectorLengthMm: parseCableLength('connectorLengthMm', connectorText),
    bendRadiusMm: parseCableLength('bendRadiusMm', bendText),
    isSideSwapped: deviceEnd !== defaultEnd,
  };
}

/** Parses a cell such as "power 50+45 | dac 40+30 rear". Throws RowError. */
export function parseCablesCell(
  cell: string,
  isReversed: boolean,
  roundings: Rounding[],
): CableSpec[] {
  const cableTexts = cell
    .split(SEPARATOR_PATTERN)
    .map(text => text.trim())
    .filter(hasValue);
  if (cableTexts.length > MAX_CABLE_COUNT) {
    throw new RowError({
      code: 'tooManyCables',
      cableCount: cableTexts.length,
      limit: MAX_CABLE_COUNT,
    });
  }
  return cableTexts.map(text => parseCable(text, isReversed, roundings));
}

export function formatCableLengths({ connectorLengthMm, bendRadiusMm }: CableSpec): string {
  return `${formatLength(connectorLengthMm)}+${formatLength(bendRadiusMm)}`;
}

function formatCable(cable: CableSpec, isReversed: boolean): string {
  const text = `${cable.kind} ${formatCableLengths(cable)}`;
  if (!cable.isSideSwapped) return text;
  const deviceEnd = getCableDeviceEnd(cable);
  return `${text} ${isReversed ? deviceEnd : getRackSide(deviceEnd, isReversed)}`;
}

export function formatCablesCell(cables: CableSpec[], isReversed: boolean): string {
  return cables.map(cable => formatCable(cable, isReversed)).join(CABLE_SEPARATOR);
}
