import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { createFileName } from '../export/createFileName';
import {
  createFileTooLargeError,
  describeFileError,
  FileError,
  MAX_FILE_BYTES,
} from '../import-export/fileErrors';
import { useServices } from '../services/ServicesContext';
import { useAsyncTask } from './useAsyncTask';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' } as const;

type FileType = keyof typeof MIME_TYPES;

interface FileTask {
  isRunning: boolean;
  errorMessage: string | null;
  /** Shares the result of `formatContent` as "RackGauge-<subject>-<date>.<fileType>". */
  shareTextFile(subject: string, formatContent: () => string): void;
  /** Calls `onRead` unless the user cancels. A FileError from `onRead` sets errorMessage. */
  readTextFile(onRead: (text: string, fileName: string) => void): void;
}

/** Shares or reads one text file at a time. `fallbackMessage` describes any error but a FileError. */
export function useFileTask(fileType: FileType, fallbackMessage: string): FileTask {
  const { t } = useTranslation();
  const services = useServices();
  const { isRunning, errorMessage, runTask } = useAsyncTask(error =>
    error instanceof FileError ? describeFileError(error, t) : fallbackMessage,
  );

  return {
    isRunning,
    errorMessage,
    shareTextFile: (subject, formatContent) =>
      runTask(() =>
        services.shareFile({
          fileName: createFileName(
            `RackGauge-${subject}-${format(new Date(), 'yyyy-MM-dd')}`,
            fileType,
          ),
          mimeType: MIME_TYPES[fileType],
          content: formatContent(),
          encoding: 'utf8',
        }),
      ),
    readTextFile: onRead =>
      runTask(async () => {
        const file = await services.pickTextFile({ fileType, maxBytes: MAX_FILE_BYTES });
        if (file.status === 'tooLarge') throw createFileTooLargeError();
        if (file.status === 'picked') onRead(file.text, file.fileName);
      }),
  };
}
