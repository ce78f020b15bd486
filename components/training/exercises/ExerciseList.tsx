import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider, ListRow } from '@/components/ui/ListRow';
import { useExerciseSearch } from '@/hooks/training/use-exercises';
import type { ListedExercise } from '@/src/types/exercise-catalog';
import type { Exercise } from '@/src/types/training';
import { NO_FILTER, type ExerciseFilter, type ExerciseLibrary } from '@/src/utils/training/exercise-search';
import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseRow } from './ExerciseRow';
import { NewExerciseSheet } from './NewExerciseSheet';

interface ExerciseListProps {
  library: ExerciseLibrary;
  /** Also called for an exercise that has just been created. Keep it stable. */
  onPress: (id: string) => unknown;
  /** Makes the rows checkboxes. Without it the list is for browsing, and offers the archive. */
  selected?: readonly string[];
  replacing?: Exercise;
}

export function ExerciseList({ library, onPress, selected, replacing }: ExerciseListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<ListedExercise>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const [creating, setCreating] = useState(false);
  const found = useExerciseSearch(library, filter, replacing);
  const { query, muscle, equipment, trainedOnly, archived } = filter;
  const change = (changes: Partial<ExerciseFilter>): void => {
    setFilter({ ...filter, ...changes });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const created = (id: string, name: string): unknown => {
    setCreating(false);
    change({ ...NO_FILTER, query: name });
    return onPress(id);
  };
  return (
    <>
      <ExerciseFilters
        filter={filter}
        onChange={change}
        offersArchive={!selected && (archived || library.exercises.some((exercise) => exercise.archived))}
      />
      <View className="flex-1 border-t border-border bg-card">
        <FlashList
          ref={list}
          data={found}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ExerciseRow
              exercise={item}
              trainedAt={library.lastTrained[item.id]}
              checked={selected?.includes(item.id)}
              onPress={onPress}
            />
          )}
          ListHeaderComponent={
            <>
              <ListRow
                title={t('exercises.newCustom')}
                icon={Plus}
                tone="primary"
                chevron={false}
                onPress={() => setCreating(true)}
              />
              <Divider />
            </>
          }
          ListEmptyComponent={
            <EmptyState icon={SearchX} title={t('exercises.noMatchTitle')} message={t('exercises.noMatch')}>
              {(muscle || equipment || trainedOnly || archived) && (
                <Button
                  title={t('exercises.clearFilters')}
                  variant="tinted"
                  onPress={() => change({ ...NO_FILTER, query })}
                />
              )}
            </EmptyState>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      </View>
      {creating && (
        <NewExerciseSheet
          initial={{
            name: query.trim(),
            primaryMuscles: muscle ? [muscle] : [],
            equipment: equipment ?? undefined,
          }}
          onCreated={created}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}
