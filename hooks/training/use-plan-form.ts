import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { PlanDraft } from '@/src/types/routines';
import { planSchema } from '@/src/validators/routine';

export const usePlanForm = ({ name, active, routineIds }: PlanDraft): UseFormReturn<PlanDraft> =>
  useForm({ resolver: zodResolver(planSchema), defaultValues: { name, active, routineIds } });
