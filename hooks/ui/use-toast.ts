import { create } from 'zustand';
import { i18n, translateMessage } from '@/src/i18n/i18n';
import { UserError } from '@/src/utils/messages';

export interface Toast {
  text: string;
  kind: 'success' | 'error' | 'info';
  undo?: () => unknown;
}

const VISIBLE_MS = { success: 2000, info: 4000, error: 6000, undo: 10_000 };

export const useToast = create<Toast | null>(() => null);

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState(null, true);
}

function show(toast: Toast): void {
  clearTimeout(timer);
  useToast.setState(toast, true);
  timer = setTimeout(hideToast, VISIBLE_MS[toast.undo ? 'undo' : toast.kind]);
}

export const showToast = (text: string, kind: Toast['kind'] = 'success'): void => show({ text, kind });

export const showUndo = (text: string, undo: () => unknown): void => show({ text, kind: 'info', undo });

export function showError(error: unknown): void {
  if (!(error instanceof UserError)) console.warn(error);
  showToast(
    error instanceof UserError ? translateMessage(error.detail) : i18n.t('common.saveFailed'),
    'error',
  );
}
