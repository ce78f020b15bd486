import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TIME_RANGES, type TimeRange } from '@/src/types/core';
import { Segments } from './Segments';

export function RangeSelector(props: {
  value: TimeRange;
  onChange: (range: TimeRange) => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = TIME_RANGES.map((value) => ({ value, label: t(`common.range.${value}`) }));
  return <Segments label={t('common.range.label')} options={options} {...props} />;
}
