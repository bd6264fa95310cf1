import { randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { addAttachment } from '@/core/attachments/commands';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_8_BIT_RGB = [8, 2, 0, 0, 0];

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');
export const HTML_BYTES = Buffer.from('<!doctype html><title>Not an image</title>');

function toUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function buildPngChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([toUint32(data.length), body, toUint32(crc32(body))]);
}

/** Returns a grey image. It is stored uncompressed, so it takes three bytes per pixel. */
export function buildPng(width = 8, height = 8) {
  const row = Buffer.concat([Buffer.alloc(1), Buffer.alloc(width * 3, 0x99)]);
  return Buffer.concat([
    PNG_SIGNATURE,
    buildPngChunk('IHDR', Buffer.concat([toUint32(width), toUint32(height), Buffer.from(PNG_8_BIT_RGB)])),
    buildPngChunk('IDAT', deflateSync(Buffer.concat(Array(height).fill(row)), { level: 0 })),
    buildPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Sends `POST /attachments` as an `HttpUser`, and returns the response. `fields` are the other parts. */
export function uploadFile(user, { bytes = buildPng(), name = 'receipt.png', type = 'image/png', ...fields }) {
  const body = new FormData();
  body.append('file', new Blob([bytes], { type }), name);
  for (const [field, value] of Object.entries(fields)) body.append(field, value);
  return user.sendRequest('/attachments', body);
}

/** Records an attachment on a `MemoryServer`, and returns it. Rejects with a `Refusal`. */
export function recordAttachment(server, userId, fields) {
  const file = { id: randomUUID(), fileName: 'receipt.png', mime: 'image/png', sizeBytes: 100, ...fields };
  return server.runServerCommand(userId, (context) => addAttachment(context, file));
}

/** Keeps an expo-file-system `File` as a part, as a phone does. Node's `FormData` converts it to a string. */
class PhoneFormData extends Map {
  append(name, value) {
    this.set(name, value);
  }
}

/** For screen tests. Adds the attachment routes to `fakeApi`, and returns the stored bytes by attachment id. */
export function addAttachmentRoutes(fakeApi) {
  globalThis.FormData = PhoneFormData;
  const bytesById = new Map();
  fakeApi.routes['POST /attachments'] = async ({ userId, body }) => {
    const { file, ...fields } = Object.fromEntries(body.entries());
    const bytes = Buffer.from(await file.bytes());
    const mime = bytes.equals(HTML_BYTES) ? 'text/html' : bytes.equals(PDF_BYTES) ? 'application/pdf' : 'image/jpeg';
    const attachment = await recordAttachment(fakeApi, userId, { ...fields, mime, sizeBytes: bytes.length });
    bytesById.set(attachment.id, bytes);
    return attachment;
  };
  fakeApi.routes['GET /attachments/:id'] = ({ id }) => bytesById.get(id);
  return bytesById;
}
