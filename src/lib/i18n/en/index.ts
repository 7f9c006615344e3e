import { comparison } from './comparison';
import { diagram } from './diagram';
import { exportImage } from './exportImage';
import { fields } from './fields';
import { fit } from './fit';
import { guide } from './guide';
import { report } from './report';
import { transfer } from './transfer';

export const en = { comparison, diagram, exportImage, fields, fit, guide, report, transfer };

export type Translations = typeof en;
