import { readFileSync } from 'node:fs';
import path from 'node:path';

export const SAMPLE_DEVICES_CSV = readFileSync(
  path.join(__dirname, '../../dev/sample-devices.csv'),
  'utf8',
);
