import type { DeviceFields } from '../records/device';
import { sanitizeText, TEXT_LIMITS } from '../records/text';
import { createFieldReader, type FormErrors } from './createFieldReader';
import { findTextError } from './fieldErrors';
import type { DeviceFormValues } from './formValues';
import { readGeometry } from './readGeometry';

interface ParsedDeviceForm {
  /** Set when `errors` is empty. */
  fields: DeviceFields | null;
  errors: FormErrors;
}

export function parseDeviceForm(values: DeviceFormValues): ParsedDeviceForm {
  const reader = createFieldReader();
  const { errors } = reader;

  function readText(name: 'vendor' | 'model' | 'notes'): string {
    const error = findTextError(values[name], TEXT_LIMITS[name]);
    if (error)
      errors[name] = { ...error, incompleteFieldName: error.code === 'blank' ? name : undefined };
    return sanitizeText(values[name]);
  }

  const vendor = readText('vendor');
  const model = readText('model');
  const geometry = readGeometry(reader, values);
  const notes = sanitizeText(values.notes) === '' ? undefined : readText('notes');

  if (geometry === null || Object.keys(errors).length > 0) return { fields: null, errors };
  return { fields: { vendor, model, ...geometry, notes }, errors };
}
