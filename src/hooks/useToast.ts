import { t } from 'i18next';
import { create } from 'zustand';
import { Refusal } from '@/core/commands/refusal';
import { ApiError, NetworkError } from '@/src/services/apiClient';
import { StorageFullError } from '@/src/store/replica';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: t('common:undo'), onPress: onUndo } });
}

/** Returns what to tell the user about any error from a command or an API call. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal || error instanceof ApiError) return error.message;
  if (error instanceof NetworkError) return t('common:errors.network');
  if (error instanceof StorageFullError) return t('common:errors.storageFull');
  console.error(error);
  return t('common:errors.unexpected');
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
}
