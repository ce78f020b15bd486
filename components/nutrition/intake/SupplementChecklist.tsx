import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pill from 'lucide-react-native/icons/pill';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TickMark } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import { tickDoses, withUndo } from '@/hooks/nutrition/intake/use-intake-day';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import type { LocalDate } from '@/src/types/core';
import type { ChecklistItem } from '@/src/types/intake';
import { exceedsLimit } from '@/src/utils/nutrition/intake-amounts';
import { isOutstanding } from '@/src/utils/nutrition/supplement-schedule';
import { ChecklistRow } from './ChecklistRow';

const manage = (): void => router.navigate('/supplements');

const isTotalled = ({ plan }: ChecklistItem): boolean =>
  plan.target !== null || plan.supplementId === 'creatine';

function Totals({ items }: { items: ChecklistItem[] }): ReactElement {
  const { t } = useTranslation();
  const text = useIntakeText();
  return (
    <View className="flex-row flex-wrap gap-x-3 px-4 pb-2.5">
      {items.map((item) => (
        <Text
          key={item.plan.supplementId}
          variant="caption"
          tone={exceedsLimit(item) ? 'danger' : 'muted'}
          className="max-w-full"
        >
          {text.name(item.plan)}{' '}
          <Text variant="captionStrong" tone={exceedsLimit(item) ? 'danger' : 'body'}>
            {text.total(item)}
          </Text>
          {exceedsLimit(item) && ` · ${t('intake.overLimit')}`}
        </Text>
      ))}
    </View>
  );
}

/** One line with "Take all", which unfolds into the day's checklist. */
export function SupplementChecklist({
  date,
  items,
}: {
  date: LocalDate;
  items: ChecklistItem[];
}): ReactElement {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  if (items.length === 0) {
    return (
      <View className="flex-row items-center pl-4 pr-1">
        <Text variant="small" tone="muted" className="flex-1 py-2">
          {t('intake.none')}
        </Text>
        <TextButton title={t('intake.setUp')} label={t('intake.setUpSupplements')} onPress={manage} />
      </View>
    );
  }
  const due = items.filter((item) => item.due).length;
  const left = items.filter(isOutstanding).length;
  const count = due === 0 ? t('intake.noneDue') : t('intake.takenOf', { taken: due - left, due });
  const totalled = items.filter(isTotalled);
  return (
    <View>
      <View className="flex-row items-center pr-1">
        <Touchable
          label={`${t('intake.supplements')}, ${count}`}
          aria-expanded={unfolded}
          haptic="select"
          onPress={() => setUnfolded(!unfolded)}
          className="flex-1 flex-row flex-wrap content-center items-center gap-x-1.5 pl-4"
        >
          <Text variant="label" tone="muted">
            {t('intake.supplements')}
          </Text>
          <Text variant="smallStrong">{count}</Text>
          <Icon glyph={unfolded ? ChevronUp : ChevronDown} tone="muted" size={16} />
        </Touchable>
        {left > 0 && (
          <TextButton
            title={t('intake.takeAll')}
            onPress={() => withUndo(tickDoses(date), t('intake.tookAll', { count: left }))}
          />
        )}
        {left === 0 && due > 0 && (
          <View className="w-touch items-center">
            <TickMark checked />
          </View>
        )}
      </View>
      {!unfolded && totalled.length > 0 && <Totals items={totalled} />}
      {unfolded && (
        <>
          {items.map((item) => (
            <View key={item.plan.supplementId}>
              <Divider />
              <ChecklistRow date={date} item={item} />
            </View>
          ))}
          <Divider />
          <TextButton icon={Pill} title={t('intake.manage')} onPress={manage} />
        </>
      )}
    </View>
  );
}
