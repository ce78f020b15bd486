import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialog } from '@/hooks/ui/use-dialog';
import { hideToast, useToast } from '@/hooks/ui/use-toast';
import { useIsTopLayer } from '@/hooks/ui/use-top-layer';
import { Button } from './Button';
import { DropIn } from './Motion';
import { Text } from './Text';
import { TextButton } from './TextButton';

const toastLooks = {
  success: { box: 'bg-success', tone: 'onLight' },
  error: { box: 'bg-danger', tone: 'onDark' },
  info: { box: 'bg-secondary', tone: 'onDark' },
} as const;

function ToastBar(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToast();
  const top = useSafeAreaInsets().top + 60;
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);
  if (!toast) return null;
  const { box, tone } = toastLooks[toast.kind];
  const undo = (): unknown => {
    hideToast();
    return toast.undo?.();
  };
  // Taps pass through everything but Undo, so a toast never holds up the next entry.
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4" style={{ top }}>
      <DropIn>
        <View pointerEvents="none" className={`absolute inset-0 rounded-xl ${box}`} />
        <View pointerEvents="box-none" className="min-h-touch flex-row items-center pl-4 pr-2">
          <View role="alert" pointerEvents="none" className="flex-1 py-2.5">
            <Text variant="smallStrong" tone={tone}>
              {toast.text}
            </Text>
          </View>
          {toast.undo && <TextButton title={t('common.undo')} tone={tone} onPress={undo} />}
        </View>
      </DropIn>
    </View>
  );
}

function Dialog(): ReactElement | null {
  const { t } = useTranslation();
  const dialog = useDialog();
  if (!dialog) return null;
  const cancel = (): void => dialog.answer(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={cancel}
      aria-label={dialog.title}
    >
      <View className="flex-1 items-center justify-center bg-scrim/40 p-6">
        <View className="max-h-[90%] w-full max-w-[400px] rounded-2xl bg-card">
          <ScrollView>
            <View className="gap-3 p-6">
              <Text role="heading" variant="title">
                {dialog.title}
              </Text>
              {dialog.message ? (
                <Text tone="muted" className="pb-2">
                  {dialog.message}
                </Text>
              ) : null}
              {dialog.choices.map(({ value, label, variant }) => (
                <Button key={value} title={label} variant={variant} onPress={() => dialog.answer(value)} />
              ))}
              <Button title={dialog.cancelLabel ?? t('common.cancel')} variant="ghost" onPress={cancel} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

/** The toast and the dialog. A native modal covers the app, so each sheet has these too and the topmost shows them. */
export function Overlays(): ReactElement | null {
  return useIsTopLayer() ? (
    <>
      <ToastBar />
      <Dialog />
    </>
  ) : null;
}
