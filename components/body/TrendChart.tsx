import type { ReactElement } from 'react';
import { LineChart } from '@/components/ui/LineChart';
import { useSettings } from '@/hooks/settings/use-settings';
import type { TrendPoint } from '@/src/types/body';
import { fromKg } from '@/src/utils/units';

export function TrendChart({ points, summary }: { points: TrendPoint[]; summary: string }): ReactElement {
  const { units } = useSettings();
  const shown = points.map(({ date, trendKg, weightKg }) => ({
    date,
    value: fromKg(trendKg, units),
    reading: fromKg(weightKg, units),
  }));
  return <LineChart points={shown} summary={summary} />;
}
