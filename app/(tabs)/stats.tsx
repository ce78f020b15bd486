import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyLink } from '@/components/body/BodyLink';
import { MaintenanceCard } from '@/components/body/MaintenanceCard';
import { MeasurementsCard } from '@/components/body/MeasurementsCard';
import { VitalsCard } from '@/components/body/VitalsCard';
import { WeightTrendCard } from '@/components/body/WeightTrendCard';
import { InsightsCard } from '@/components/stats/InsightsCard';
import { RecordsCard } from '@/components/stats/RecordsCard';
import { RecoveryCard } from '@/components/stats/RecoveryCard';
import { StatsCards } from '@/components/stats/StatsCards';
import { WeeklyCard } from '@/components/stats/WeeklyCard';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/ListRow';
import { RangeSelector } from '@/components/ui/RangeSelector';
import { Screen } from '@/components/ui/Screen';
import { useRouteRange } from '@/hooks/stats/use-route-range';

const customise = (): void => router.navigate('/stats/cards');

export default function StatsTab(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useRouteRange();
  return (
    <Screen
      tab
      title={t('common.tabs.stats')}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('stats.layout.title')}
          tone="onHeader"
          onPress={customise}
        />
      }
    >
      <RangeSelector value={range} onChange={setRange} />
      <StatsCards
        onCustomise={customise}
        cards={{
          recovery: <RecoveryCard />,
          insights: <InsightsCard />,
          records: <RecordsCard range={range} />,
          volume: <WeeklyCard card="volume" range={range} />,
          consistency: <WeeklyCard card="consistency" range={range} />,
          weight: <WeightTrendCard range={range} />,
          maintenance: <MaintenanceCard range={range} />,
          measurements: <MeasurementsCard range={range} />,
          vitals: <VitalsCard range={range} />,
        }}
      />
      <RowGroup>
        <BodyLink to="/body" />
      </RowGroup>
    </Screen>
  );
}
