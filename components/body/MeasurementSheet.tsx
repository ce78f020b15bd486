import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ToggleChip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { MEASUREMENT_SITES } from '@/constants/measurement-sites';
import { useMetricText } from '@/hooks/body/use-metric-text';
import { deleteMeasurement, saveMeasurement, undoMeasurementChange } from '@/hooks/body/use-readings';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import type { Reading } from '@/src/types/readings';
import { fromCm } from '@/src/utils/body/lengths';
import { unique } from '@/src/utils/collections';
import { measurementSchema } from '@/src/validators/readings';
import { PastDateField } from './PastDateField';
import { offerUndoIfReplaced, ReadingSheet } from './ReadingSheet';
import { SiteChips } from './SiteChips';

interface MeasurementSheetProps {
  site: string;
  measuredSites: string[];
  edited?: Reading;
  onSaved: (site: string) => void;
  onClose: () => void;
}

export function MeasurementSheet({
  site,
  measuredSites,
  edited,
  onSaved,
  onClose,
}: MeasurementSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { lengthUnit, name } = useMetricText();
  const [naming, setNaming] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(measurementSchema(lengthUnit, edited?.value ?? null, today)),
    defaultValues: {
      site,
      date: edited?.date ?? today,
      length: format.editable(edited ? fromCm(edited.value, lengthUnit) : null),
    },
  });
  const chosen = useWatch({ control, name: 'site' });
  const sites = unique([...measuredSites, ...MEASUREMENT_SITES]);
  const choose = (next: string): void => {
    setNaming(next === '');
    setValue('site', next, { shouldDirty: Boolean(edited) });
  };
  const save = handleSubmit(async (entry) => {
    // Typing the name of a site that exists adds to it.
    const known = sites.find((other) => name({ site: other }).toLowerCase() === entry.site.toLowerCase());
    const savedSite = (naming && known) || entry.site;
    const outcome = await saveMeasurement({ ...entry, site: savedSite, id: edited?.id });
    if (!outcome.ok) return;
    onSaved(savedSite);
    onClose();
    offerUndoIfReplaced(outcome.value.removed, edited?.id, () => undoMeasurementChange(outcome.value));
  });
  return (
    <ReadingSheet
      title={t(edited ? 'body.measurements.edit' : 'body.measurements.add')}
      dirty={formState.isDirty}
      onSave={save}
      onDelete={edited && (() => deleteMeasurement(edited.id))}
      onUndo={undoMeasurementChange}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="length"
        numeric="decimal"
        label={`${t('body.measurements.length')} (${lengthUnit})`}
      />
      <PastDateField control={control} name="date" label={t('common.date')} />
      <Field label={t('body.measurements.site')}>
        <SiteChips sites={sites} selected={naming ? '' : chosen} onSelect={choose}>
          <ToggleChip
            text={t('body.measurements.newSite')}
            selected={naming}
            onPress={() => !naming && choose('')}
          />
        </SiteChips>
      </Field>
      {naming && (
        <FormField control={control} name="site" label={t('body.measurements.siteName')} autoFocus />
      )}
    </ReadingSheet>
  );
}
