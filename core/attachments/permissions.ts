import type { Debt } from '@/core/debts/records';
import { hasRole, type RequiredRole } from '@/core/teams/access';
import type { Membership } from '@/core/teams/records';
import type { Attachment, AttachmentParentType } from './records';

/** A former member can still settle up, so they can add proof to the payments that they see. */
export function getRoleToAttach(parentType: AttachmentParentType): RequiredRole {
  return parentType === 'payment' ? 'former' : 'member';
}

interface AttachmentAccess {
  userId: string;
  /** The user's membership, if the attachment belongs to a team. */
  member: Membership | undefined;
  /** The debt that the attachment belongs to, if any. */
  debt: Debt | undefined;
}

/** The uploader removes a file, and in a team so does a manager. The proof that settled a debt stays. */
export function canDeleteAttachment(attachment: Attachment, { userId, member, debt }: AttachmentAccess): boolean {
  if (debt?.settledProofId === attachment.id) return false;
  const isUploader = attachment.uploadedBy === userId;
  if (attachment.teamId === null) return isUploader;
  return hasRole(member, isUploader ? getRoleToAttach(attachment.parentType) : 'manager');
}
