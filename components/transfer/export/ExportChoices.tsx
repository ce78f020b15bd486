import Braces from 'lucide-react-native/icons/braces';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RangeSelector } from '@/components/ui/RangeSelector';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { sendCsv, useWorkoutExport } from '@/hooks/transfer/use-export';
import { useToday } from '@/hooks/ui/use-now';
import type { TimeRange } from '@/src/types/core';
import { CSV_EXPORTS } from '@/src/types/exports';
import { rangeStart } from '@/src/utils/local-day';

const ICONS = {
  txt: FileText,
  json: Braces,
  workouts: Dumbbell,
  food: Utensils,
  intake: Pill,
  weighIns: Scale,
};

export function ExportChoices(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<TimeRange>('all');
  const from = rangeStart(range, useToday());
  const { send } = useWorkoutExport({ from });
  return (
    <>
      <SectionLabel title={t('imports.export.range')} />
      <RangeSelector value={range} onChange={setRange} />
      <SectionLabel title={t('imports.export.workouts')} />
      <RowGroup>
        {(['txt', 'json'] as const).map((format) => (
          <ListRow
            key={format}
            icon={ICONS[format]}
            title={t(`imports.export.${format}`)}
            subtitle={t(`imports.export.${format}Hint`)}
            chevron={false}
            onPress={() => send(format)}
          />
        ))}
      </RowGroup>
      <SectionLabel title={t('imports.export.spreadsheets')} />
      <RowGroup>
        {CSV_EXPORTS.map((kind) => (
          <ListRow
            key={kind}
            icon={ICONS[kind]}
            title={t(`imports.export.csv.${kind}`)}
            subtitle={t(`imports.export.csvHints.${kind}`)}
            chevron={false}
            onPress={() => sendCsv(kind, from)}
          />
        ))}
      </RowGroup>
      <Notice text={t('imports.export.notABackup')} />
    </>
  );
}
