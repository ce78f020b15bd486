import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { i18n } from '@/src/i18n/i18n';
import { goBack } from './go-back';
import { askToConfirm } from './use-dialog';

export const askToDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: i18n.t('common.unsaved.title'),
    message: i18n.t('common.unsaved.message'),
    confirmLabel: i18n.t('common.unsaved.discard'),
    cancelLabel: i18n.t('common.unsaved.keep'),
    destructive: true,
  });

/** Asks before a screen with unsaved changes is left. Call the returned function once they are saved. */
export function useUnsavedGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}

/** A form screen's submit handler: it leaves once the save has succeeded, and guards the form until then. */
export function useSaveAndLeave<T>(
  dirty: boolean,
  save: (values: T) => Promise<{ ok: boolean }>,
): (values: T) => Promise<void> {
  const releaseGuard = useUnsavedGuard(dirty);
  return async (values) => {
    if (!(await save(values)).ok) return;
    releaseGuard();
    goBack();
  };
}
