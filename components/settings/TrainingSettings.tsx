import { router } from 'expo-router';
import Disc from 'lucide-react-native/icons/disc';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Segments } from '@/components/ui/Segments';
import { changeSettings, useSettings } from '@/hooks/settings/use-settings';
import { formatClock } from '@/src/utils/format';

const REST_CHOICES_SEC = [0, 60, 90, 120, 180, 300];

export function TrainingSettings(): ReactElement {
  const { t } = useTranslation();
  const { defaultRestSec } = useSettings();
  const rests = REST_CHOICES_SEC.map((seconds) => ({
    value: String(seconds),
    label: seconds ? formatClock(seconds) : t('workout.rest.off'),
  }));
  return (
    <RowGroup>
      <Field label={t('workout.rest.default')} className="p-4">
        <Segments
          label={t('workout.rest.default')}
          options={rests}
          value={String(defaultRestSec)}
          onChange={(seconds) => changeSettings({ defaultRestSec: Number(seconds) })}
        />
      </Field>
      <ListRow icon={List} title={t('settings.exercises')} onPress={() => router.navigate('/exercises')} />
      {(['kg', 'lb'] as const).map((unit) => (
        <ListRow
          key={unit}
          icon={Disc}
          title={t('workout.plates.title', { unit })}
          onPress={() => router.navigate(`/settings/plates?unit=${unit}`)}
        />
      ))}
    </RowGroup>
  );
}
