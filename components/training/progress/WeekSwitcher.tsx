import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import type { LocalDate } from '@/src/types/core';
import { addDays } from '@/src/utils/local-day';

interface WeekSwitcherProps {
  weekStart: LocalDate;
  thisWeek: LocalDate;
  onChange: (weekStart: LocalDate) => void;
}

export function WeekSwitcher({ weekStart, thisWeek, onChange }: WeekSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const days = `${format.date(weekStart, 'dayMonth')} – ${format.date(addDays(weekStart, 6), 'dayMonthYear')}`;
  return (
    <View className="flex-row items-center">
      <IconButton
        round
        icon={ChevronLeft}
        label={t('history.muscles.previousWeek')}
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <Text role="heading" variant="strong" className="flex-1 text-center">
        {weekStart === thisWeek ? t('history.muscles.thisWeek') : days}
      </Text>
      <IconButton
        round
        icon={ChevronRight}
        label={t('history.muscles.nextWeek')}
        disabled={weekStart >= thisWeek}
        onPress={() => onChange(addDays(weekStart, 7))}
      />
    </View>
  );
}
