import type { Translations } from '../en';
import { checker } from './checker';
import { common } from './common';
import { comparison } from './comparison';
import { diagram } from './diagram';
import { editor } from './editor';
import { exportImage } from './exportImage';
import { fields } from './fields';
import { fit } from './fit';
import { geometry } from './geometry';
import { guide } from './guide';
import { importDevices } from './importDevices';
import { library } from './library';
import { report } from './report';
import { saved } from './saved';
import { settings } from './settings';
import { transfer } from './transfer';

export const ja: Translations = {
  checker,
  common,
  comparison,
  diagram,
  editor,
  exportImage,
  fields,
  fit,
  geometry,
  guide,
  importDevices,
  library,
  report,
  saved,
  settings,
  transfer,
};
