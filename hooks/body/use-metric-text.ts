import { useTranslation } from 'react-i18next';
import { MEASUREMENT_SITES } from '@/constants/measurement-sites';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/ui/use-format';
import type { Metric } from '@/src/types/readings';
import { fromCm, lengthUnitFor, type LengthUnit } from '@/src/utils/body/lengths';

interface MetricText {
  lengthUnit: LengthUnit;
  name(metric: Metric): string;
  /** A stored value with its unit. */
  amount(metric: Metric, value: number): string;
  lengthChange(cm: number): string;
  /** A stored value in the unit of a chart's axis. */
  plotted(metric: Metric, value: number): number;
}

export function useMetricText(): MetricText {
  const { t } = useTranslation();
  const format = useFormat();
  const lengthUnit = lengthUnitFor(useSettings().units);
  return {
    lengthUnit,
    name: (metric) => {
      if ('kind' in metric) return t(`body.vitals.kind.${metric.kind}`);
      const known = MEASUREMENT_SITES.find((site) => site === metric.site);
      return known ? t(`body.measurements.sites.${known}`) : metric.site;
    },
    amount: (metric, value) => {
      if ('site' in metric) return `${format.number(fromCm(value, lengthUnit), 2)}\u00a0${lengthUnit}`;
      if (metric.kind === 'steps') return format.number(value);
      if (metric.kind === 'restingPulse') return t('body.vitals.bpm', { beats: format.number(value) });
      const minutes = Math.round(value);
      return t('common.hoursMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },
    lengthChange: (cm) => `${format.signed(fromCm(cm, lengthUnit), 2)}\u00a0${lengthUnit}`,
    plotted: (metric, value) => {
      if ('site' in metric) return fromCm(value, lengthUnit);
      return metric.kind === 'sleepMin' ? value / 60 : value;
    },
  };
}
