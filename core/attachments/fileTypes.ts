import { Refusal } from '@/core/commands/refusal';
import { LIMITS } from '@/core/limits';

/** The accepted types. SVG and HTML are absent because they can contain scripts. */
const EXTENSION_BY_MIME = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
  ['image/heic', 'heic'],
  ['image/heif', 'heif'],
  ['image/avif', 'avif'],
  ['application/pdf', 'pdf'],
  ['application/rtf', 'rtf'],
  ['application/msword', 'doc'],
  ['application/vnd.ms-excel', 'xls'],
  ['application/vnd.ms-powerpoint', 'ppt'],
  ['application/vnd.openxmlformats-officedocument.wordprocessingml.document', 'docx'],
  ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'xlsx'],
  ['application/vnd.openxmlformats-officedocument.presentationml.presentation', 'pptx'],
  ['application/vnd.oasis.opendocument.text', 'odt'],
  ['application/vnd.oasis.opendocument.spreadsheet', 'ods'],
  ['application/vnd.oasis.opendocument.presentation', 'odp'],
]);

export const ATTACHMENT_MIMES: readonly string[] = Array.from(EXTENSION_BY_MIME.keys());
export const UNKNOWN_MIME = 'application/octet-stream';

const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'file';
const EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,4}$/i;
/** Control characters, characters that file systems reserve, bidirectional overrides and unpaired surrogates. */
const UNSAFE_CHARACTER_PATTERN = /^[\0-\x1f\x7f/\\:*?"<>|%#\u202a-\u202e\u2066-\u2069\ud800-\udfff]$/;

export function isImageMime(mime: string): boolean {
  return mime.startsWith('image/');
}

export function getFileExtension(mime: string): string {
  return EXTENSION_BY_MIME.get(mime) ?? 'bin';
}

export function assertAttachableType(mime: string): void {
  if (!EXTENSION_BY_MIME.has(mime)) {
    throw new Refusal(415, 'Only photos, PDFs and office documents can be attached');
  }
}

export function assertAttachableSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new Refusal(400, 'This file is empty');
  if (sizeBytes > LIMITS.attachmentBytes) {
    throw new Refusal(413, `This file is larger than ${LIMITS.attachmentBytes / 1024 / 1024} MB`);
  }
}

/** Returns a name that any device can save, with the extension of `mime` instead of the one in `fileName`. */
export function toSafeFileName(fileName: string, mime: string): string {
  const baseName = Array.from(fileName.replace(EXTENSION_PATTERN, ''))
    .slice(0, MAX_BASE_NAME_LENGTH)
    .map((character) => (UNSAFE_CHARACTER_PATTERN.test(character) ? '_' : character))
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  return `${baseName || DEFAULT_BASE_NAME}.${getFileExtension(mime)}`;
}
