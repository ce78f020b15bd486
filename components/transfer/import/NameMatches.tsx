import { FlashList } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Divider, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { NameMatch } from '@/src/types/imports';

/** The exercise picker belongs to another area, so the route hands it in. */
export type NamePicker = ComponentType<{
  single: boolean;
  onPick: (ids: string[]) => unknown;
  onClose: () => void;
}>;

interface NameMatchesProps {
  matches: readonly NameMatch[];
  Picker: NamePicker;
  onChoose: (key: string, exerciseId: string | null) => void;
  onClose: () => void;
}

export function NameMatches({ matches, Picker, onChoose, onClose }: NameMatchesProps): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const [picking, setPicking] = useState<string | null>(null);
  // Names that need a look come first, and stay where they are once chosen.
  const [unmatched] = useState(
    () => new Set(matches.filter(({ exercise }) => !exercise).map(({ key }) => key)),
  );
  const listed = [...matches].sort(
    (one, other) => Number(unmatched.has(other.key)) - Number(unmatched.has(one.key)),
  );
  const pick = ([id]: string[]): void => {
    onChoose(picking!, id!);
    setPicking(null);
  };
  return (
    <Sheet full title={t('imports.names.title')} onClose={onClose}>
      <FlashList
        data={listed}
        keyExtractor={({ key }) => key}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="small" tone="muted" className="px-4 pb-2">
            {t('imports.names.hint')}
          </Text>
        }
        renderItem={({ item: { key, name, sets, exercise } }) => (
          <View className="flex-row items-center bg-card">
            <View className="flex-1">
              <ListRow
                title={name}
                tone={exercise ? 'body' : 'primary'}
                subtitle={`${t('imports.counts.sets', { count: sets })} → ${exercise ? text.exercise(exercise) : t('imports.names.custom')}`}
                chevron={!exercise}
                onPress={() => setPicking(key)}
              />
            </View>
            {exercise && (
              <IconButton
                icon={X}
                tone="muted"
                label={t('imports.names.makeCustom', { name })}
                onPress={() => onChoose(key, null)}
              />
            )}
          </View>
        )}
      />
      {picking !== null && <Picker single onPick={pick} onClose={() => setPicking(null)} />}
    </Sheet>
  );
}
