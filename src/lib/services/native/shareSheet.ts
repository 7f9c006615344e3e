import Share from 'react-native-share';

import type { ExportFile } from '../services';
import { writeExportFile } from './fileSystem';
import { toFileUrl } from './fileUrl';

export async function shareFile(file: ExportFile): Promise<void> {
  const filePath = await writeExportFile(file);
  // Android resolves Share.open before the receiving app reads filePath, so the file is deleted on
  // a later launch. It also reports completed shares as dismissed, so the result is ignored.
  await Share.open({ url: toFileUrl(filePath), type: file.mimeType, failOnCancel: false });
}
