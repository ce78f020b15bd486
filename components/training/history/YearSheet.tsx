import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTrainedYears } from '@/hooks/training/use-history';
import type { LocalDate } from '@/src/types/core';

interface YearSheetProps {
  /** Receives the day of that year's last workout. */
  onChoose: (date: LocalDate) => void;
  onClose: () => void;
}

export function YearSheet({ onChoose, onClose }: YearSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('history.goToYear')} onClose={onClose}>
      <QueryView query={useTrainedYears()}>
        {(years) =>
          years.length === 0 ? (
            <Text tone="muted">{t('history.emptyTitle')}</Text>
          ) : (
            <RowGroup>
              {years.map(({ lastDate, workouts }) => (
                <ListRow
                  key={lastDate}
                  title={lastDate.slice(0, 4)}
                  value={t('history.workouts', { count: workouts })}
                  onPress={() => {
                    onChoose(lastDate);
                    onClose();
                  }}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}
