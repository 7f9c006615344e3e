import {
  CameraRoll,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import * as v from 'valibot';

import type { ExportFile } from '../services';
import { writeExportFile } from './fileSystem';
import { toFileUrl } from './fileUrl';

/** From this API level, an insert into MediaStore needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const accessErrorSchema = v.object({
  code: v.picklist(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED']),
});

async function requestPhotoAccess(): Promise<boolean> {
  if (Platform.OS === 'android') {
    if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
    const status = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
    return status === 'granted';
  }

  // saveAsset reads the new asset back. With add-only access, that shows a second prompt and can
  // reject although the image was saved.
  const status = await iosRequestReadWriteGalleryPermission();
  return status === 'granted' || status === 'limited';
}

export async function saveToPhotos(file: ExportFile): Promise<'saved' | 'denied'> {
  const hasAccess = await requestPhotoAccess();
  if (!hasAccess) return 'denied';

  const filePath = await writeExportFile(file);
  try {
    await CameraRoll.saveAsset(toFileUrl(filePath), { type: 'photo' });
    return 'saved';
  } catch (error) {
    if (v.is(accessErrorSchema, error)) return 'denied';
    throw error;
  }
}
