import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/hooks/ui/go-back';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** A tab's own screen: no back button, and the tab bar clears the home bar. */
  tab?: boolean;
  /** Replaces going back; null hides the button. */
  onBack?: (() => unknown) | null;
  /** `IconButton`s and `TextButton`s with `tone="onHeader"`. */
  actions?: ReactNode;
}

export function Header({ title, tab, onBack = tab ? null : goBack, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="bg-header" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className={`min-h-[56px] flex-row items-center pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}>
        {onBack && (
          <IconButton icon={ChevronLeft} label={t('common.back')} tone="onHeader" onPress={onBack} />
        )}
        <Text
          role="heading"
          variant="title"
          tone="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Off when the content brings its own list. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, scroll = true, footer, ...header }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const clearance = header.tab ? 0 : bottom;
  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Header {...header} />
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} className="web:[contain:strict]">
            <View className="gap-3 p-4">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1 web:[contain:strict]">{children}</View>
        )}
        <View
          className={footer ? 'rounded-t-3xl border-t border-border bg-card' : ''}
          style={{ paddingBottom: clearance }}
        >
          {footer ? <View className="gap-2 p-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
