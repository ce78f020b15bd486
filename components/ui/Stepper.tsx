import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/ui/use-palette';
import { useStableHandler } from '@/hooks/ui/use-stable-handler';
import { FieldError } from './Field';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps extends Pick<TextInputProps, 'onBlur' | 'onFocus' | 'onSubmitEditing' | 'inputMode'> {
  label: string;
  /** Shown under the number. */
  unit: string;
  text: string;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
  error?: string;
  className?: string;
  ref?: Ref<TextInput>;
}

interface StepButtonProps {
  icon: Glyph;
  label: string;
  direction: 1 | -1;
  onStep: StepperProps['onStep'];
}

const StepButton = memo(function StepButton({
  icon,
  label,
  direction,
  onStep,
}: StepButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => void onStep(direction)}
      haptic="select"
      className="w-touch items-center justify-center"
    >
      <Icon glyph={icon} tone="primary" bold />
    </Touchable>
  );
});

/** A big number in a well, to type over or to step. */
export function Stepper({
  label,
  unit,
  text,
  onStep,
  error,
  inputMode = 'decimal',
  className = '',
  ...props
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const step = useStableHandler(onStep);
  return (
    <View className={`gap-1 ${className}`}>
      <View className={`flex-row rounded-xl border bg-page ${error ? 'border-danger' : 'border-border'}`}>
        <StepButton icon={Minus} label={t('common.decrease', { label })} direction={-1} onStep={step} />
        <View className="min-w-0 flex-1">
          <TextInput
            aria-label={label}
            value={text}
            inputMode={inputMode}
            placeholder="–"
            placeholderTextColor={usePalette().muted}
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            className={`h-[56px] w-full p-0 pb-[14px] text-center font-black text-body web:outline-none ${text.length > 5 ? 'text-[18px]' : 'text-[24px]'}`}
            {...props}
          />
          <View pointerEvents="none" className="absolute inset-x-0 bottom-0.5 items-center">
            <Text variant="label" tone="muted" maxFontSizeMultiplier={1.2} numberOfLines={1}>
              {unit}
            </Text>
          </View>
        </View>
        <StepButton icon={Plus} label={t('common.increase', { label })} direction={1} onStep={step} />
      </View>
      {error ? <FieldError text={error} /> : null}
    </View>
  );
}
