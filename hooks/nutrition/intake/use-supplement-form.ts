import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormat } from '@/hooks/ui/use-format';
import type { BuiltInSupplement, SupplementDetails } from '@/src/types/intake';
import { supplementSchema, type SupplementForm } from '@/src/validators/intake';

const MORNING = 8 * 60;

/** The dose starts empty, for built-in supplements too: the app suggests none. */
export function useSupplementForm(
  stored: SupplementDetails | undefined,
  builtIn: BuiltInSupplement | undefined,
): UseFormReturn<SupplementForm, unknown, SupplementDetails> {
  const format = useFormat();
  return useForm<SupplementForm, unknown, SupplementDetails>({
    resolver: (values, context, options) =>
      zodResolver(supplementSchema(values, builtIn !== undefined))(values, context, options),
    defaultValues: {
      name: stored?.name ?? '',
      dose: format.editable(stored?.dose ?? null),
      unit: stored?.unit ?? (builtIn === 'creatine' ? 'g' : 'mg'),
      minute: stored?.minute ?? MORNING,
      schedule: stored?.schedule ?? 'daily',
      weekdays: stored?.weekdays ?? [],
      targetKind: stored?.target ? stored.targetKind : 'none',
      target: format.editable(stored?.target ?? null),
    },
  });
}
