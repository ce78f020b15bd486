import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { changeSettings, useSettings } from '@/hooks/settings/use-settings';
import { UnitsField } from './UnitsField';

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const { units, language } = useSettings();
  const languages = [
    { value: 'system', label: t('settings.systemLanguage') },
    { value: 'en', label: 'English' },
    { value: 'de', label: 'Deutsch' },
  ] as const;
  return (
    <Card className="gap-3">
      <UnitsField value={units} onChange={(chosen) => changeSettings({ units: chosen })} />
      <Field label={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={languages}
          value={language}
          onChange={(chosen) => changeSettings({ language: chosen })}
        />
      </Field>
    </Card>
  );
}
