import * as v from 'valibot';

import { CABLE_KINDS, marginSchema, MOUNTING_TYPES } from '../fit/schemas';

// A form holds each length as the text that was typed. These schemas check the shape of a stored
// draft; parseCheckerForm and parseDeviceForm check the content.

const cableFormSchema = v.object({
  id: v.string(),
  kind: v.picklist(CABLE_KINDS),
  connectorLengthMm: v.string(),
  bendRadiusMm: v.string(),
  isSideSwapped: v.boolean(),
});

const geometryFormSchema = v.object({
  deviceDepthMm: v.string(),
  frontProtrusionMm: v.string(),
  rearProtrusionMm: v.string(),
  mountingType: v.picklist(MOUNTING_TYPES),
  minSpacingMm: v.string(),
  maxSpacingMm: v.string(),
  kitDepthMm: v.string(),
  isReversed: v.boolean(),
  cables: v.array(cableFormSchema),
});

const rackFormSchema = v.object({
  rackDepthMm: v.string(),
  frontRailMm: v.string(),
  rearRailMm: v.string(),
});

export const checkerFormSchema = v.object({
  ...rackFormSchema.entries,
  ...geometryFormSchema.entries,
  marginMm: marginSchema,
  deviceId: v.optional(v.string()),
  deviceName: v.optional(v.string()),
  savedCheckId: v.optional(v.string()),
});

export type CableFormValues = v.InferOutput<typeof cableFormSchema>;
/** The fields that the Checker and the device editor have in common. */
export type GeometryFormValues = v.InferOutput<typeof geometryFormSchema>;
export type RackFormValues = v.InferOutput<typeof rackFormSchema>;
export type CheckerFormValues = v.InferOutput<typeof checkerFormSchema>;

export interface DeviceFormValues extends GeometryFormValues {
  vendor: string;
  model: string;
  notes: string;
}
