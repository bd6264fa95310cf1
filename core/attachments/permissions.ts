import { hasRole, type RequiredRole } from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import type { Attachment, AttachmentParentType } from './records';

/** A former member can still settle up, so they can add proof to the payments that they see. */
export function getRoleToAttach(parentType: AttachmentParentType): RequiredRole {
  return parentType === 'payment' ? 'former' : 'member';
}

/** The uploader removes a file, and in a team so does a manager. `member` is the membership of `userId`, if any. */
export function canDeleteAttachment(attachment: Attachment, userId: string, member: Membership | undefined): boolean {
  const isUploader = attachment.uploadedBy === userId;
  if (attachment.teamId === null) return isUploader;
  return hasRole(member, isUploader ? getRoleToAttach(attachment.parentType) : 'manager');
}
