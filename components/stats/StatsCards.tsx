import LayoutList from 'lucide-react-native/icons/layout-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView, Skeleton } from '@/components/ui/QueryView';
import { useFirstLoad } from '@/hooks/stats/use-first-load';
import { useStatsLayout } from '@/hooks/stats/use-layout';
import type { StatsCardId } from '@/src/types/stats';

interface StatsCardsProps {
  cards: Record<StatsCardId, ReactElement>;
  onCustomise: () => void;
}

/** The cards appear together: one by one, each would push the rest down and cost a layout. */
function Stack({ children }: { children: ReactNode }): ReactElement {
  const loading = useFirstLoad();
  return (
    <>
      {loading && <Skeleton />}
      <View testID="stats-cards" className="gap-3" style={{ display: loading ? 'none' : 'flex' }}>
        {children}
      </View>
    </>
  );
}

/** The cards that the user shows, in their order. A hidden card loads nothing. */
export function StatsCards({ cards, onCustomise }: StatsCardsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useStatsLayout()}>
      {(layout) =>
        layout.some(({ shown }) => shown) ? (
          <Stack>
            {layout
              .filter(({ shown }) => shown)
              .map(({ card }) => (
                <View key={card} testID={`card-${card}`}>
                  {cards[card]}
                </View>
              ))}
          </Stack>
        ) : (
          <EmptyState icon={LayoutList} title={t('stats.layout.allHidden')}>
            <Button title={t('stats.layout.title')} variant="tinted" onPress={onCustomise} />
          </EmptyState>
        )
      }
    </QueryView>
  );
}
