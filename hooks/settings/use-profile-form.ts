import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { defineAction } from '@/hooks/data/action';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import { saveProfile as storeProfile } from '@/services/body/profile';
import type { Profile, WeightUnit } from '@/src/types/core';
import { fromKg } from '@/src/utils/units';
import { profileSchema, shownHeight, type ProfileForm } from '@/src/validators/profile';
import { useSettings } from './use-settings';

export const saveProfile = defineAction(['settings', 'workouts'], storeProfile);

export function useProfileForm(unit: WeightUnit): UseFormReturn<ProfileForm, unknown, Profile> {
  const stored = useSettings();
  const format = useFormat();
  const thisYear = Number(useToday().slice(0, 4));
  return useForm({
    resolver: zodResolver(profileSchema(stored, unit, thisYear)),
    defaultValues: {
      sex: stored.sex ?? 'unstated',
      birthYear: format.editable(stored.birthYear),
      height: format.editable(stored.heightCm && shownHeight(stored.heightCm, unit)),
      startWeight: format.editable(stored.startWeightKg && fromKg(stored.startWeightKg, unit)),
    },
  });
}
