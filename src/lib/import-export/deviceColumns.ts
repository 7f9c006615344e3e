export const REQUIRED_COLUMNS = [
  'vendor',
  'model',
  'deviceDepthMm',
  'frontProtrusionMm',
  'rearProtrusionMm',
] as const;

export const RAIL_KIT_COLUMNS = ['minSpacingMm', 'maxSpacingMm', 'kitDepthMm'] as const;

/** The optional columns that can change a verdict. */
export const OPTIONAL_FIT_COLUMNS = [
  'mounting',
  ...RAIL_KIT_COLUMNS,
  'isReversed',
  'cables',
] as const;

/** In export order. */
export const DEVICE_COLUMNS = [
  ...REQUIRED_COLUMNS,
  ...OPTIONAL_FIT_COLUMNS,
  'notes',
  'id',
] as const;

export type DeviceColumn = (typeof DEVICE_COLUMNS)[number];

/** A column that is also a form field. Its name is its key in the fields.label translations. */
export type FieldColumn = Exclude<DeviceColumn, 'id'>;

/** The text of one row. A column that the file lacks is undefined; a blank cell is "". */
export type DeviceCells = Partial<Record<DeviceColumn, string>>;

export const COLUMN_HEADERS: Record<DeviceColumn, string> = {
  vendor: 'vendor',
  model: 'model',
  deviceDepthMm: 'depth_mm',
  frontProtrusionMm: 'front_protrusion_mm',
  rearProtrusionMm: 'rear_protrusion_mm',
  mounting: 'mounting',
  minSpacingMm: 'min_spacing_mm',
  maxSpacingMm: 'max_spacing_mm',
  kitDepthMm: 'kit_depth_mm',
  isReversed: 'reversed',
  cables: 'cables',
  notes: 'notes',
  id: 'id',
};

export function isLengthColumn(column: DeviceColumn | undefined): boolean {
  return column !== undefined && column.endsWith('Mm');
}
