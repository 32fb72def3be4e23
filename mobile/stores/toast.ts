import { create } from 'zustand';

import { i18n } from '@/services/i18n';

export interface Toast {
  message: string;
  isError?: boolean;
  undo?: () => void;
}

/** `clearance` is the height of whatever is pinned to the bottom of the screen. */
export const useToast = create(() => ({ toast: null as Toast | null, clearance: 0 }));

export function showToast(toast: Toast | null): void {
  useToast.setState({ toast });
}

/** For when a card is about to appear under it, where its Undo would take a tap meant for Confirm. */
export function clearUndoToast(): void {
  if (useToast.getState().toast?.undo) showToast(null);
}

export function showStorageFailure(): void {
  showToast({ message: i18n.t('common.storageFailed'), isError: true });
}
