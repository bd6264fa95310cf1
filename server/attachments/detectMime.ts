import { fileTypeFromBuffer } from 'file-type/core';
import { UNKNOWN_MIME } from '@/core/attachments/fileTypes';

/** The container format of Office 97 files, and also of installers. */
const COMPOUND_FILE_MIME = 'application/x-cfb';
const LEGACY_OFFICE_FORMATS = [
  { streamName: 'WordDocument', mime: 'application/msword' },
  { streamName: 'PowerPoint Document', mime: 'application/vnd.ms-powerpoint' },
  { streamName: 'Workbook', mime: 'application/vnd.ms-excel' },
];

/** Returns the type that `bytes` have, whatever name and type the sender gave them. */
export async function detectMime(bytes: Buffer): Promise<string> {
  // Detection throws on some damaged archives.
  const mime = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime ?? UNKNOWN_MIME;
  if (mime === 'image/apng') return 'image/png';
  if (mime !== COMPOUND_FILE_MIME) return mime;
  return LEGACY_OFFICE_FORMATS.find(({ streamName }) => bytes.includes(`${streamName}\0`, 0, 'utf16le'))?.mime ?? mime;
}
