import * as v from 'valibot';

import { deviceGeometrySchema, type CheckInput, type Rack } from '../fit/schemas';
import { normalizeText } from '../search/normalizeText';
import { metadataSchema } from './metadata';
import { createTextSchema, TEXT_LIMITS } from './text';

const deviceFieldsSchema = v.object({
  vendor: createTextSchema(TEXT_LIMITS.vendor),
  model: createTextSchema(TEXT_LIMITS.model),
  ...deviceGeometrySchema.entries,
  notes: v.optional(createTextSchema(TEXT_LIMITS.notes)),
});

export const deviceSchema = v.object({ ...metadataSchema.entries, ...deviceFieldsSchema.entries });

/** The part of a device that a user enters. */
export type DeviceFields = v.InferOutput<typeof deviceFieldsSchema>;
export type Device = v.InferOutput<typeof deviceSchema>;

export function getDeviceName({ vendor, model }: Pick<Device, 'vendor' | 'model'>): string {
  return `${vendor} ${model}`;
}

/** Equal for names that differ only in case, width, kana or spacing. */
export function getDeviceNameKey({
  vendor = '',
  model = '',
}: Partial<Pick<Device, 'vendor' | 'model'>>): string {
  return `${normalizeText(vendor.trim())}\0${normalizeText(model.trim())}`.replace(/\s+/g, ' ');
}

export function createCheckInput(rack: Rack, device: Device): CheckInput {
  return {
    rackDepthMm: rack.rackDepthMm,
    frontRailMm: rack.frontRailMm,
    rearRailMm: rack.rearRailMm,
    marginMm: rack.marginMm,
    deviceDepthMm: device.depthMm,
    frontProtrusionMm: device.frontProtrusionMm,
    rearProtrusionMm: device.rearProtrusionMm,
    cables: device.cables,
    mounting: device.mounting,
    isReversed: device.isReversed,
    deviceId: device.id,
    deviceName: getDeviceName(device),
  };
}
