/** A file on this device. */
export interface PickedFile {
  /** A `file:` URI on a phone. In a browser, a `blob:` or `data:` URL that lasts until the page reloads. */
  uri: string;
  fileName: string;
  /** As reported by the picker, which may be wrong. */
  mime: string;
  sizeBytes: number;
}

export interface SharedFile {
  fileName: string;
  mime: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}
