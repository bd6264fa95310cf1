import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  assertAttachableSize,
  assertAttachableType,
  isImageMime,
  toSafeFileName,
  UNKNOWN_MIME,
} from '@/core/attachments/fileTypes';
import { getFileSize } from './pickers';
import type { PickedFile } from './types';

// A limit on area rather than on the longer side keeps a long, narrow receipt legible.
const MAX_PIXEL_COUNT = 4_000_000;
const JPEG_QUALITY = 0.7;
const JPEG_MIME = 'image/jpeg';

/** Re-encodes an image as a JPEG, which also drops its metadata, such as the location. */
async function compressImage(file: PickedFile): Promise<PickedFile> {
  const manipulation = ImageManipulator.manipulate(file.uri);
  const original = await manipulation.renderAsync();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (original.width * original.height));
  const image =
    scale < 1 ? await manipulation.resize({ width: Math.floor(original.width * scale) }).renderAsync() : original;
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes tens of megabytes of native memory, which should not wait for garbage collection.
  for (const nativeObject of new Set([manipulation, original, image])) nativeObject.release();

  const sizeBytes = await getFileSize(uri);
  // A screenshot is often smaller, and always sharper, as a PNG.
  if (file.mime === 'image/png' && file.sizeBytes <= sizeBytes) return file;
  return { uri, fileName: toSafeFileName(file.fileName, JPEG_MIME), mime: JPEG_MIME, sizeBytes };
}

/** Compresses `pickedFile` if it is an image. Throws a `Refusal` if its type or size cannot be attached. */
export async function prepareAttachment(pickedFile: PickedFile): Promise<PickedFile> {
  // An image that this device cannot decode, and a file of unknown type, are left for the server to judge.
  const file = isImageMime(pickedFile.mime) ? await compressImage(pickedFile).catch(() => pickedFile) : pickedFile;
  if (file.mime !== UNKNOWN_MIME) assertAttachableType(file.mime);
  assertAttachableSize(file.sizeBytes);
  return file;
}
