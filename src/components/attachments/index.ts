export type { DraftFile } from '@/src/validation/attachments';
export { AttachmentSection } from './AttachmentSection';
export { DraftFileList } from './DraftFileList';
export { FormAttachmentField } from './FormAttachmentField';
export { pickAttachment } from './pickAttachment';
export { RefusedUploadNotice } from './RefusedUploadNotice';
