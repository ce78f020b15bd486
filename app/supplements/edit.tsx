import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SupplementEditor } from '@/components/nutrition/intake/SupplementEditor';
import { SupplementLookup } from '@/components/nutrition/intake/SupplementLookup';
import { builtInOf } from '@/src/utils/nutrition/supplement-schedule';

export default function EditSupplementScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <SupplementEditor />;
  const builtIn = builtInOf(id);
  return (
    <SupplementLookup id={id} otherwise={builtIn && <SupplementEditor builtIn={builtIn} />}>
      {(plan) => <SupplementEditor stored={plan} builtIn={builtIn} />}
    </SupplementLookup>
  );
}
