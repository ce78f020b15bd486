import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/ui/use-format';
import type { DraftItem } from '@/src/types/imports';
import { unique } from '@/src/utils/collections';
import { isWithinLimits } from '@/src/utils/training/volume';
import { draftSetsOf } from '@/src/utils/transfer/import/review';
import { CM_PER_INCH } from '@/src/utils/units';

const MOST_REMARKS = 3;

interface ImportText {
  title: string;
  when: string;
  content: string;
  /** The values behind the flags. */
  remarks: string[];
}

export function useImportText(item: DraftItem): ImportText {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useSettings();
  const { start, startText } = item;
  const time = start?.second == null ? '' : ` · ${format.time(Math.floor(start.second / 60))}`;
  const when = start ? format.date(start.date, 'full') + time : startText || t('imports.preview.noDate');

  if (item.kind === 'reading') {
    const girth =
      units === 'kg'
        ? `${format.number(item.value, 1)} cm`
        : `${format.number(item.value / CM_PER_INCH, 1)} in`;
    const content = item.site === 'weight' ? format.weight(item.value, units) : girth;
    return {
      title: t(item.site === 'weight' ? 'bodyweight.weight' : `body.measurements.sites.${item.site}`),
      when,
      content,
      remarks: [],
    };
  }
  const remarks = [
    ...item.lifts.flatMap(({ name, sets }) =>
      sets
        .filter((set) => !isWithinLimits(set))
        .map(({ weightKg, assistanceKg, reps }) =>
          t('imports.preview.outOfRange', {
            name,
            values: `${format.weight(weightKg ?? assistanceKg ?? 0, units)} × ${format.number(reps ?? 0)}`,
          }),
        ),
    ),
    ...item.unread.map((cell) => t('imports.preview.unread', { ...cell })),
  ];
  const more = remarks.length - MOST_REMARKS;
  return {
    title: item.name ?? t('workout.untitled'),
    when,
    content: `${t('imports.counts.sets', { count: draftSetsOf(item).length })} · ${unique(item.lifts.map(({ name }) => name)).join(', ')}`,
    remarks:
      more > 0 ? [...remarks.slice(0, MOST_REMARKS), t('imports.preview.more', { count: more })] : remarks,
  };
}
