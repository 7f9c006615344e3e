import type { Translations } from '../en';
import { comparison } from './comparison';
import { diagram } from './diagram';
import { exportImage } from './exportImage';
import { fields } from './fields';
import { fit } from './fit';
import { guide } from './guide';
import { report } from './report';
import { transfer } from './transfer';

export const ja: Translations = {
  comparison,
  diagram,
  exportImage,
  fields,
  fit,
  guide,
  report,
  transfer,
};
