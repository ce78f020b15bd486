import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface LinkedCardProps {
  title: string;
  /** Beside the title. */
  aside?: ReactNode;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
}

const HEAD = 'min-h-touch flex-row items-center gap-2 py-1';

/** Only the title is the link, so that a screen reader still reaches each set below it. */
export function LinkedCard({ title, aside, link, children }: LinkedCardProps): ReactElement {
  const head = (
    <>
      <Text variant="strong" className="flex-1">
        {title}
      </Text>
      {aside}
    </>
  );
  return (
    <Card flush>
      <View className="px-4 pb-3 pt-1">
        {link ? (
          <Touchable {...link} haptic="select" className={HEAD}>
            {head}
            <Icon glyph={ChevronRight} tone="muted" size={18} />
          </Touchable>
        ) : (
          <View className={HEAD}>{head}</View>
        )}
        {children}
      </View>
    </Card>
  );
}
