import { t } from 'i18next';
import round from 'lodash/round';
import { toDecimalText } from '@/src/utils/format';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "240 KB" or "1.5 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t('attachments:kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : t('attachments:megabytes', { size: toDecimalText(String(round(sizeBytes / MEGABYTE, 1))) });
}
