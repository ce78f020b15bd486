import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hue } from '@/constants/colors';
import { openSettings } from '@/hooks/ui/open-settings';
import { tints } from './Chip';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  text: string;
  hue?: Hue;
  icon?: Glyph;
  action?: TextButtonProps;
}

/** A tinted line that stays in the page, unlike a toast. */
export function Notice({ text, hue = 'secondary', icon = Info, action }: NoticeProps): ReactElement {
  return (
    <View className={`min-h-touch flex-row items-center gap-2 rounded-xl pl-3 pr-2 ${tints[hue]}`}>
      <Icon glyph={icon} tone={hue} size={18} />
      <Text variant="small" className="flex-1 py-2">
        {text}
      </Text>
      {action && <TextButton tone={hue} className="max-w-[45%]" {...action} />}
    </View>
  );
}

/** For a refused permission: says what is missing and links to the system's Settings. */
export function PermissionNotice({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice text={text} hue="primary" action={{ title: t('common.openSettings'), onPress: openSettings }} />
  );
}
