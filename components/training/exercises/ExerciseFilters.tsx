import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToggleChip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { MUSCLE_GROUPS } from '@/constants/muscles';
import { useMuscleName } from '@/hooks/training/use-muscle-name';
import { EQUIPMENT_KINDS } from '@/src/types/training';
import type { ExerciseFilter } from '@/src/utils/training/exercise-search';
import { ChipChoices } from './ChipChoices';

interface ChoiceFilterProps<T extends string> {
  title: string;
  values: readonly T[];
  value: T | null;
  nameOf: (value: T) => string;
  onChange: (value: T | null) => void;
}

/** A tap offers the choices, and a tap on the chosen one clears it. */
function ChoiceFilter<T extends string>({
  title,
  value,
  onChange,
  ...choices
}: ChoiceFilterProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (chosen: T): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <ToggleChip
        text={value ? choices.nameOf(value) : title}
        label={value ? `${title}: ${choices.nameOf(value)}` : title}
        selected={value !== null}
        onPress={() => (value ? onChange(null) : setOpen(true))}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ChipChoices label={title} selected={[value]} onPress={choose} {...choices} />
        </Sheet>
      )}
    </>
  );
}

interface ExerciseFiltersProps {
  filter: ExerciseFilter;
  onChange: (changes: Partial<ExerciseFilter>) => void;
  offersArchive?: boolean;
}

export function ExerciseFilters({ filter, onChange, offersArchive }: ExerciseFiltersProps): ReactElement {
  const { t } = useTranslation();
  const muscleName = useMuscleName();
  return (
    <View className="gap-1 px-4 pb-1">
      <SearchField
        label={t('exercises.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ query })}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        <ToggleChip
          text={t('exercises.filter.trained')}
          selected={filter.trainedOnly}
          onPress={() => onChange({ trainedOnly: !filter.trainedOnly })}
        />
        <ChoiceFilter
          title={t('exercises.filter.muscle')}
          values={MUSCLE_GROUPS}
          value={filter.muscle}
          nameOf={muscleName}
          onChange={(muscle) => onChange({ muscle })}
        />
        <ChoiceFilter
          title={t('exercises.filter.equipment')}
          values={EQUIPMENT_KINDS}
          value={filter.equipment}
          nameOf={(kind) => t(`exercises.equipment.${kind}`)}
          onChange={(equipment) => onChange({ equipment })}
        />
        {offersArchive && (
          <ToggleChip
            text={t('exercises.filter.archived')}
            selected={filter.archived}
            onPress={() => onChange({ archived: !filter.archived })}
          />
        )}
      </View>
    </View>
  );
}
