import * as v from 'valibot';

import { deviceSchema, type Device } from '../records/device';
import {
  attachResult,
  storedCheckSchema,
  type SavedCheck,
  type StoredCheck,
} from '../records/savedCheck';
import type { SqlRow, SqlStatement } from '../services/services';
import { parseJson } from './parseJson';

export function parseDeviceRow(row: SqlRow): Device | null {
  const result = v.safeParse(deviceSchema, {
    id: row.id,
    vendor: row.vendor,
    model: row.model,
    depthMm: row.depth_mm,
    frontProtrusionMm: row.front_protrusion_mm,
    rearProtrusionMm: row.rear_protrusion_mm,
    cables: parseJson(row.cables_json),
    mounting: parseJson(row.mounting_json),
    isReversed: row.is_reversed === 1,
    notes: row.notes ?? undefined,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  });
  return result.success ? result.output : null;
}

export function createDeviceUpsert(device: Device): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO devices (
      id, vendor, model, depth_mm, front_protrusion_mm, rear_protrusion_mm,
      cables_json, mounting_json, is_reversed, notes, created_at, updated_at
    ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      device.id,
      device.vendor,
      device.model,
      device.depthMm,
      device.frontProtrusionMm,
      device.rearProtrusionMm,
      JSON.stringify(device.cables),
      JSON.stringify(device.mounting),
      device.isReversed ? 1 : 0,
      device.notes ?? null,
      device.createdAt,
      device.updatedAt,
    ],
  };
}

export function parseCheckRow(row: SqlRow): SavedCheck | null {
  const result = v.safeParse(storedCheckSchema, {
    id: row.id,
    name: row.name,
    input: parseJson(row.input_json),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  });
  return result.success ? attachResult(result.output) : null;
}

export function createCheckUpsert(check: StoredCheck): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO saved_checks (id, name, input_json, created_at, updated_at)
      VALUES (?, ?, ?, ?, ?)`,
    params: [check.id, check.name, JSON.stringify(check.input), check.createdAt, check.updatedAt],
  };
}
