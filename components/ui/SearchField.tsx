import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { NAME_MAX_LENGTH } from '@/constants/limits';
import { usePalette } from '@/hooks/ui/use-palette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ label, onSubmit, className = '', ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={`flex-row items-center gap-2 rounded-xl border-2 border-field-border bg-card pl-3 ${className}`}
    >
      <Icon glyph={Search} tone="muted" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={NAME_MAX_LENGTH}
        onSubmitEditing={onSubmit}
        className="min-h-touch min-w-0 flex-1 font-regular text-[16px] text-body web:outline-none"
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}
