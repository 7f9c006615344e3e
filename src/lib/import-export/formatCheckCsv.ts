import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import { getCableRackSide } from '../fit/cableSides';
import { getSideResult } from '../fit/computeFit';
import {
  describeMountingType,
  describeSpacingViolation,
  describeUncheckedItems,
  describeVerdictReason,
} from '../fit/describeFit';
import { RACK_SIDES, type CableKind, type CableSpec, type RackSide } from '../fit/schemas';
import type { Verdict } from '../fit/verdict';
import type { SavedCheck } from '../records/savedCheck';
import { CABLE_SEPARATOR, formatCableLengths } from './cablesCell';
import { formatCsv, type CsvValue } from './csv';
import { RAIL_KIT_COLUMNS } from './deviceColumns';

/** Year first, so that no spreadsheet locale swaps the day and the month. */
const DATE_PATTERN = 'yyyy-MM-dd HH:mm';

const INPUT_LENGTH_FIELDS = [
  'rackDepthMm',
  'frontRailMm',
  'rearRailMm',
  'marginMm',
  'deviceDepthMm',
  'frontProtrusionMm',
  'rearProtrusionMm',
] as const;

type SurveyColumn = [header: string, getValue: (check: SavedCheck) => CsvValue];

/** A call of t costs several times more than formatting a cell, so repeated labels are cached. */
function memoizeLabels<Key>(translateLabel: (key: Key) => string): (key: Key) => string {
  const labels = new Map<Key, string>();
  return key => {
    const label = labels.get(key) ?? translateLabel(key);
    labels.set(key, label);
    return label;
  };
}

function appendUnit(label: string, t: TFunction): string {
  return t('transfer.survey.lengthHeader', { label });
}

function listResultColumns(t: TFunction): SurveyColumn[] {
  const getVerdictLabel = memoizeLabels((verdict: Verdict) => t(`fit.verdict.${verdict}`));

  return [
    [t('transfer.survey.verdict'), ({ result }) => getVerdictLabel(result.overall)],
    [t('transfer.survey.reason'), ({ input, result }) => describeVerdictReason(input, result, t)],
    ...RACK_SIDES.flatMap((side): SurveyColumn[] => [
      [
        appendUnit(t(`fit.clearance.${side}`), t),
        ({ result }) => getSideResult(result, side).clearanceMm,
      ],
      [
        t(`transfer.survey.sideVerdict.${side}`),
        ({ result }) => getVerdictLabel(getSideResult(result, side).state),
      ],
    ]),
    [
      t('transfer.survey.spacingNote'),
      ({ input, result }) => describeSpacingViolation(input, result, t),
    ],
    [t('transfer.survey.unchecked'), ({ result }) => describeUncheckedItems(result, t)],
  ];
}

function listInputColumns(t: TFunction): SurveyColumn[] {
  const getKindLabel = memoizeLabels((kind: CableKind) => t(`fit.cableKind.${kind}`));
  const getSideLabel = memoizeLabels((side: RackSide) => t(`fit.side.${side}`));
  const getBooleanLabel = memoizeLabels((value: boolean) =>
    t(value ? 'transfer.survey.yes' : 'transfer.survey.no'),
  );

  function describeCable(cable: CableSpec, isReversed: boolean): string {
    const side = getCableRackSide(cable, isReversed);
    return `${getKindLabel(cable.kind)} ${formatCableLengths(cable)} ${getSideLabel(side)}`;
  }

  return [
    ...INPUT_LENGTH_FIELDS.map((field): SurveyColumn => [
      appendUnit(t(`fields.label.${field}`), t),
      ({ input }) => input[field],
    ]),
    [
      t('fields.label.mounting'),
      ({ input }) => describeMountingType(input.mounting.type, input.isReversed, t),
    ],
    ...RAIL_KIT_COLUMNS.map((field): SurveyColumn => [
      appendUnit(t(`fields.label.${field}`), t),
      ({ input }) => (input.mounting.type === 'railKit' ? input.mounting[field] : undefined),
    ]),
    [t('fields.label.isReversed'), ({ input }) => getBooleanLabel(input.isReversed)],
    [
      t('fields.label.cables'),
      ({ input }) =>
        input.cables.map(cable => describeCable(cable, input.isReversed)).join(CABLE_SEPARATOR),
    ],
  ];
}

/** Formats a survey summary in the language of `t`, one row per check. The app cannot import it. */
export function formatCheckCsv(checks: SavedCheck[], t: TFunction): string {
  const columns: SurveyColumn[] = [
    [t('fields.label.name'), check => check.name],
    [t('transfer.survey.date'), check => lightFormat(new Date(check.createdAt), DATE_PATTERN)],
    [t('fields.section.device'), check => check.input.deviceName],
    ...listResultColumns(t),
    ...listInputColumns(t),
  ];
  return formatCsv([
    columns.map(([header]) => header),
    ...checks.map(check => columns.map(([, getValue]) => getValue(check))),
  ]);
}
