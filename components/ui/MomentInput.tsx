import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/ui/use-format';
import { usePalette } from '@/hooks/ui/use-palette';
import type { MomentInputProps } from '@/src/types/moment-input';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function MomentInput({ label, mode, value, shown, latest, onChange }: MomentInputProps): ReactElement {
  const palette = usePalette();
  const { locale } = useFormat();
  const picker = {
    mode,
    value,
    maximumDate: latest,
    onValueChange: (_event: unknown, picked: Date) => onChange(picked),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        aria-label={label}
        display="compact"
        locale={locale}
        accentColor={palette.primaryText}
        style={{ alignSelf: 'flex-start', minHeight: 44 }}
      />
    );
  }
  return (
    <Touchable
      label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      className="justify-center rounded-xl border-2 border-field-border bg-card px-3.5"
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}
