import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBodyFormat } from '@/hooks/body/use-body-format';
import { useWeighInForm } from '@/hooks/body/use-weigh-in-form';
import { useWeightStatus } from '@/hooks/body/use-weigh-ins';
import { useSettings } from '@/hooks/settings/use-settings';
import { useToday } from '@/hooks/ui/use-now';
import type { WeighIn, WeightStatus } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { WeighInSheet } from './WeighInSheet';
import { WeightSlider, WeightStepper } from './WeightFields';

const openBody = (): void => router.navigate('/body');

function Entry({ date, status }: { date: LocalDate; status: WeightStatus }): ReactElement {
  const { t } = useTranslation();
  const draft = useWeighInForm({ date, status, onSaved: Keyboard.dismiss });
  return (
    <Card flush>
      <View className="flex-row items-center gap-3 pl-4">
        <Text variant="label" tone="muted">
          {t('bodyweight.weight')}
        </Text>
        <View className="flex-1">
          <WeightSlider draft={draft} />
        </View>
        <IconButton icon={ChevronRight} label={t('bodyweight.openBody')} onPress={openBody} />
      </View>
      <View className="flex-row items-start gap-3 px-4 pb-3">
        <WeightStepper draft={draft} className="flex-1" />
        <Button
          title={t('common.save')}
          label={t('bodyweight.save')}
          onPress={draft.save}
          className="mt-1.5"
        />
      </View>
    </Card>
  );
}

function Weighed({ weighIn, status }: { weighIn: WeighIn; status: WeightStatus }): ReactElement {
  const { t } = useTranslation();
  const body = useBodyFormat();
  const [editing, setEditing] = useState(false);
  const { trend, pace } = status;
  const detail =
    trend?.date === weighIn.date
      ? [t('bodyweight.trendAt', { weight: body.trend(trend.trendKg) }), pace && body.rate(pace.kgPerWeek)]
          .filter(Boolean)
          .join(' · ')
      : t('bodyweight.use.typo');
  const weight = body.weight(weighIn.weightKg);
  return (
    <Card flush testID="weighed" className="flex-row items-center">
      <Touchable
        label={`${t('bodyweight.weight')} ${weight}, ${detail}. ${t('bodyweight.openBody')}`}
        onPress={openBody}
        haptic="select"
        className="flex-1 py-2.5 pl-4"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="label" tone="muted">
            {t('bodyweight.weight')}
          </Text>
          <Text variant="title">{weight}</Text>
          <Icon glyph={ChevronRight} tone="muted" size={18} />
        </View>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Touchable>
      <IconButton icon={Pencil} label={t('bodyweight.edit')} onPress={() => setEditing(true)} />
      {editing && <WeighInSheet date={weighIn.date} edited={weighIn} onClose={() => setEditing(false)} />}
    </Card>
  );
}

/** The day's weigh-in: a form until there is one, then the trend. A day to come has none. */
export const WeighInCard = memo(function WeighInCard({ date }: { date: LocalDate }): ReactElement | null {
  const query = useWeightStatus(date);
  const { units } = useSettings();
  const today = useToday();
  if (date > today) return null;
  return (
    <QueryView query={query}>
      {(status) =>
        status.latest[0]?.date === status.date ? (
          <Weighed weighIn={status.latest[0]} status={status} />
        ) : (
          // A number typed in one unit must not be saved in the other.
          <Entry key={units} date={status.date} status={status} />
        )
      }
    </QueryView>
  );
});
