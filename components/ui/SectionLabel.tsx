import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export function SectionLabel({ title, link }: { title: string; link?: TextButtonProps }): ReactElement {
  return (
    <View className={`flex-row flex-wrap items-center justify-between pl-1 ${link ? '-mb-2' : 'pt-2'}`}>
      <Text role="heading" variant="label" tone="muted" className="shrink">
        {title}
      </Text>
      {link && <TextButton {...link} />}
    </View>
  );
}
