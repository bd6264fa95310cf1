import { isUtf8 } from 'node:buffer';
import { detect as detectEncoding } from 'chardet';
import iconv from 'iconv-lite';
import { Refusal } from '@/core/commands/refusal';
import { parseCsv } from '@/core/imports/parseCsv';
import type { TableRow } from '@/core/imports/table';

const SAMPLE_RADIUS_BYTES = 16 * 1024;
const MAX_ASCII_BYTE = 0x7f;

/** What people pick by mistake, by how the file starts. */
const OTHER_FORMATS: readonly [RegExp, string][] = [
  [/^%PDF/, 'a PDF'],
  [/^(PK\x03\x04|\xd0\xcf\x11\xe0)/, 'a spreadsheet or an archive'],
  [/^\s*(OFXHEADER|!Type:)/i, 'an OFX or QIF file'],
  [/^\s*<(\?xml|!doctype|html|table)/i, 'a web page or an XML file'],
];

function decodeText(bytes: Buffer): string {
  // chardet needs seconds for a large file, so it gets the bytes around the first one that is not ASCII.
  const index = bytes.findIndex((byte) => byte > MAX_ASCII_BYTE);
  const sample = bytes.subarray(Math.max(0, index - SAMPLE_RADIUS_BYTES), index + SAMPLE_RADIUS_BYTES);
  const encoding = isUtf8(bytes) ? 'utf-8' : detectEncoding(sample);
  if (!encoding || !iconv.encodingExists(encoding)) {
    throw new Refusal(415, 'The text in this file cannot be read. Save it as CSV in UTF-8.');
  }
  return iconv.decode(bytes, encoding);
}

/** Decodes and parses an uploaded CSV file. Refuses a file of another format, naming it where possible. */
export function readCsvFile(bytes: Buffer): TableRow[] {
  const start = bytes.toString('latin1', 0, 64);
  const format = OTHER_FORMATS.find(([signature]) => signature.test(start))?.[1];
  if (format) throw new Refusal(415, `This is ${format}, not a CSV file. Download or save it as CSV.`);

  const text = decodeText(bytes);
  if (text.includes('\0')) throw new Refusal(415, 'This is not a CSV file. Download or save it as CSV in UTF-8.');
  return parseCsv(text);
}
