import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowText {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  tone?: Tone;
}

const ROW = 'flex-row items-center gap-3 px-4 py-3';

function RowContent({ title, subtitle, icon, tone = 'body' }: RowText): ReactElement {
  return (
    <>
      {icon && <Icon glyph={icon} tone={tone === 'body' ? 'primary' : tone} />}
      <View className="flex-1">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowText {
  value?: string;
  label?: string;
  onPress?: () => unknown;
  /** Off for a row that acts instead of leading somewhere. */
  chevron?: boolean;
}

export function ListRow({ value, label, onPress, chevron = true, ...text }: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...text} />
      {value ? (
        <Text variant="smallStrong" tone="muted" tabular>
          {value}
        </Text>
      ) : null}
      {onPress && chevron && <Icon glyph={ChevronRight} tone="muted" size={18} />}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  const spoken = label ?? [text.title, value, text.subtitle].filter(Boolean).join(', ');
  return (
    <Touchable label={spoken} onPress={onPress} haptic="select" className={ROW}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowText {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, which makes it a full-size target. */
export function SwitchRow({ value, onChange, disabled, ...text }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={text.title}
      disabled={disabled}
      onPress={() => onChange(!value)}
      haptic="select"
      className={ROW}
    >
      <RowContent {...text} />
      <View
        className={`w-[48px] rounded-full p-[3px] ${value ? 'items-end bg-primary' : 'items-start bg-field-border'}`}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-on-dark" />
      </View>
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
