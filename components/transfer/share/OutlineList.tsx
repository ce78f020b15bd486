import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { Outline, OutlineLine } from '@/src/types/share';

type Row =
  | { type: 'heading'; title: string; note: string | null }
  | { type: 'line'; line: OutlineLine; first: boolean; last: boolean };

const rowsOf = ({ sections }: Outline): Row[] =>
  sections.flatMap(({ title, note, lines }): Row[] => [
    ...(title === null ? [] : [{ type: 'heading' as const, title, note }]),
    ...lines.map((line, at) => ({
      type: 'line' as const,
      line,
      first: at === 0,
      last: at === lines.length - 1,
    })),
  ]);

function Note({ text }: { text: string | null }): ReactElement | null {
  return text ? (
    <Text variant="small" tone="muted">
      {text}
    </Text>
  ) : null;
}

function Line({
  line,
  first,
  last,
  isNew,
}: Extract<Row, { type: 'line' }> & { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={`gap-0.5 border-x border-t border-border bg-card px-4 py-3 ${first ? 'rounded-t-2xl' : ''} ${last ? 'mb-3 rounded-b-2xl border-b' : ''}`}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="flex-1">
          {line.title}
        </Text>
        {isNew && <Chip text={t('sharing.receive.new')} />}
        <Text variant="smallStrong" tabular className="max-w-[35%] text-right">
          {line.amount}
        </Text>
      </View>
      <Note text={line.detail} />
      <Note text={line.note} />
    </View>
  );
}

interface OutlineListProps {
  outline: Outline;
  /** Lines to mark as new. */
  newIds?: ReadonlySet<string>;
  /** Shown between the title and the lines. */
  children: ReactNode;
}

const PADDING = { padding: 14 };

export function OutlineList({ outline, newIds, children }: OutlineListProps): ReactElement {
  const rows = useMemo(() => rowsOf(outline), [outline]);
  return (
    <FlashList
      data={rows}
      getItemType={({ type }) => type}
      contentContainerStyle={PADDING}
      tabIndex={0}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <View className="gap-1 px-1">
            <Text role="heading" variant="figure" numberOfLines={4}>
              {outline.title}
            </Text>
            <Text variant="smallStrong" tone="secondary">
              {outline.summary}
            </Text>
            <Note text={outline.note} />
          </View>
          {children}
        </View>
      }
      renderItem={({ item }) =>
        item.type === 'line' ? (
          <Line {...item} isNew={newIds?.has(item.line.id) ?? false} />
        ) : (
          <View className="px-1 pb-2">
            <Text role="heading" variant="heading">
              {item.title}
            </Text>
            <Note text={item.note} />
          </View>
        )
      }
    />
  );
}
