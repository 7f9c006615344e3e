import { Skia } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Scene } from '../../lib/diagram/scene';
import { createFileName } from '../../lib/export/createFileName';
import { encodeScenePng } from '../../lib/export/encodePng';
import type { ExportFile } from '../../lib/services/services';
import { useServices } from '../../lib/services/ServicesContext';
import { useTextRenderer } from '../../lib/state/TextRendererProvider';
import { showToast } from '../../lib/state/toast';
import { useAsyncTask } from '../../lib/state/useAsyncTask';

type ExportTarget = 'share' | 'photos';

interface ImageExport {
  activeTarget: ExportTarget | null;
  isPhotoAccessDenied: boolean;
  errorMessage: string | null;
  /** Encodes the PNG and sends it to `target`. Ignored while an export is running. */
  exportImage(target: ExportTarget): void;
}

export function useImageExport(scene: Scene | null, name: string): ImageExport {
  const { t } = useTranslation();
  const services = useServices();
  const { textRenderer } = useTextRenderer();
  const { runTask, isRunning, errorMessage } = useAsyncTask(() => t('exportImage.failed'));
  const [lastTarget, setLastTarget] = useState<ExportTarget | null>(null);
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);

  async function saveToPhotos(file: ExportFile): Promise<void> {
    const outcome = await services.saveToPhotos(file);
    if (outcome === 'saved') showToast(t('exportImage.savedToPhotos'));
    else setIsPhotoAccessDenied(true);
  }

  function exportImage(target: ExportTarget): void {
    if (scene === null || textRenderer === null || isRunning) return;
    setLastTarget(target);
    setIsPhotoAccessDenied(false);
    void runTask(() => {
      const file: ExportFile = {
        fileName: createFileName(name, 'png'),
        mimeType: 'image/png',
        content: encodeScenePng(Skia, scene, textRenderer),
        encoding: 'base64',
      };
      return target === 'share' ? services.shareFile(file) : saveToPhotos(file);
    });
  }

  return {
    activeTarget: isRunning ? lastTarget : null,
    isPhotoAccessDenied,
    errorMessage,
    exportImage,
  };
}
