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
import { RACK_SIDES, type CheckInput } from '../fit/schemas';
import type { SavedCheck } from '../records/savedCheck';
import { CABLE_SEPARATOR, formatCableLengths } from './cablesCell';
import { formatCsv, type CsvValue } from './csv';
import { RAIL_KIT_COLUMNS } from './deviceColumns';

/** Spreadsheets in every region read this pattern as a date. */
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

function describeCables({ cables, isReversed }: CheckInput, t: TFunction): string {
  return cables
    .map(cable => {
      const side = t(`fit.side.${getCableRackSide(cable, isReversed)}`);
      return `${t(`fit.cableKind.${cable.kind}`)} ${formatCableLengths(cable)} ${side}`;
    })
    .join(CABLE_SEPARATOR);
}

function listSurveyColumns(t: TFunction): SurveyColumn[] {
  const appendUnit = (label: string): string => t('transfer.survey.lengthHeader', { label });

  return [
    [t('fields.label.name'), check => check.name],
    [t('transfer.survey.date'), check => lightFormat(new Date(check.createdAt), DATE_PATTERN)],
    [t('fields.section.device'), ({ input }) => input.deviceName],
    [t('transfer.survey.verdict'), ({ result }) => t(`fit.verdict.${result.overall}`)],
    [t('transfer.survey.reason'), ({ input, result }) => describeVerdictReason(input, result, t)],
    ...RACK_SIDES.flatMap((side): SurveyColumn[] => [
      [
        appendUnit(t(`fit.clearance.${side}`)),
        ({ result }) => getSideResult(result, side).clearanceMm,
      ],
      [
        t(`transfer.survey.sideVerdict.${side}`),
        ({ result }) => t(`fit.verdict.${getSideResult(result, side).state}`),
      ],
    ]),
    [
      t('transfer.survey.spacingNote'),
      ({ input, result }) => describeSpacingViolation(input, result, t),
    ],
    [t('transfer.survey.unchecked'), ({ result }) => describeUncheckedItems(result, t)],
    ...INPUT_LENGTH_FIELDS.map((field): SurveyColumn => [
      appendUnit(t(`fields.label.${field}`)),
      ({ input }) => input[field],
    ]),
    [
      t('fields.label.mounting'),
      ({ input }) => describeMountingType(input.mounting.type, input.isReversed, t),
    ],
    ...RAIL_KIT_COLUMNS.map((field): SurveyColumn => [
      appendUnit(t(`fields.label.${field}`)),
      ({ input }) => (input.mounting.type === 'railKit' ? input.mounting[field] : undefined),
    ]),
    [
      t('fields.label.isReversed'),
      ({ input }) => t(input.isReversed ? 'transfer.survey.yes' : 'transfer.survey.no'),
    ],
    [t('fields.label.cables'), ({ input }) => describeCables(input, t)],
  ];
}

/** Formats a survey summary in the language of `t`, one row per check. The app cannot import it. */
export function formatCheckCsv(checks: SavedCheck[], t: TFunction): string {
  const columns = listSurveyColumns(t);
  return formatCsv([
    columns.map(([header]) => header),
    ...checks.map(check => columns.map(([, getValue]) => getValue(check))),
  ]);
}
