import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { askToDiscard } from '@/hooks/ui/use-unsaved-guard';
import { Overlays } from './Overlays';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Asks before closing. */
  dirty?: boolean;
  /** Full height and no scrolling or padding of its own, for content that brings a list. */
  full?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, children, dirty, full, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const close = async (): Promise<void> => {
    if (!dirty || (await askToDiscard())) onClose();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-scrim/40" style={{ paddingTop: top + 24 }}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={close}
            className="absolute inset-0"
          />
          <View
            className={`rounded-t-3xl border-t border-border bg-page ${full ? 'flex-1' : 'shrink'}`}
            style={{ paddingBottom: bottom }}
          >
            <View className="flex-row items-center py-1 pl-4 pr-2">
              <Text role="heading" variant="action" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <TextButton title={t('common.close')} tone="muted" onPress={close} />
            </View>
            {full ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
                <View className="gap-3 px-4 pb-4">{children}</View>
              </ScrollView>
            )}
            {footer ? <View className="gap-2 border-t border-border p-3">{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      <Overlays />
    </Modal>
  );
}
