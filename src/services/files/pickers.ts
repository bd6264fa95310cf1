import { getDocumentAsync } from 'expo-document-picker';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync, PermissionStatus } from 'expo-image-picker';
import { UNKNOWN_MIME } from '@/core/attachments/fileTypes';
import { readFileBytes } from './localFiles';
import type { PickedFile } from './types';

const DEFAULT_PHOTO = { fileName: 'photo.jpg', mime: 'image/jpeg' };

export async function getFileSize(uri: string): Promise<number> {
  return (await readFileBytes(uri)).length;
}

/** Opens the system's file picker for the MIME types `types`. Resolves to undefined if it is cancelled. */
export async function pickDocument({ types }: { types: readonly string[] }): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ type: [...types], base64: false })).assets?.[0];
  if (!asset) return undefined;
  return {
    uri: asset.uri,
    fileName: asset.name,
    mime: asset.mimeType || UNKNOWN_MIME,
    sizeBytes: asset.size ?? (await getFileSize(asset.uri)),
  };
}

/** Never prompts: the system's photo picker hands over the chosen photo without access to the whole library. */
export async function isPhotoAccessDenied(): Promise<boolean> {
  return (await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED;
}

/** Opens the system's photo picker. Resolves to undefined if it is cancelled. */
export async function pickPhoto(): Promise<PickedFile | undefined> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
  if (!asset) return undefined;
  return {
    uri: asset.uri,
    fileName: asset.fileName ?? DEFAULT_PHOTO.fileName,
    mime: asset.mimeType ?? DEFAULT_PHOTO.mime,
    sizeBytes: asset.fileSize ?? (await getFileSize(asset.uri)),
  };
}

export async function describeCapturedPhoto(uri: string): Promise<PickedFile> {
  return { ...DEFAULT_PHOTO, uri, sizeBytes: await getFileSize(uri) };
}
