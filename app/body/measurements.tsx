import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MeasurementSheet } from '@/components/body/MeasurementSheet';
import { ReadingList } from '@/components/body/ReadingList';
import { SiteChips } from '@/components/body/SiteChips';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSiteSummaries } from '@/hooks/body/use-readings';
import type { Reading } from '@/src/types/readings';

export default function MeasurementsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSiteSummaries('all');
  const [chosen, setChosen] = useState('waist');
  const [open, setOpen] = useState<{ edited?: Reading } | null>(null);
  const sites = query.data?.map(({ site }) => site) ?? [];
  const site = sites.includes(chosen) ? chosen : (sites[0] ?? chosen);
  return (
    <Screen
      title={t('body.measurements.title')}
      scroll={sites.length === 0}
      footer={<Button title={t('body.measurements.add')} icon={Plus} onPress={() => setOpen({})} />}
    >
      <QueryView query={query}>
        {({ length }) =>
          length === 0 ? (
            <EmptyState
              icon={Ruler}
              title={t('body.measurements.emptyTitle')}
              message={t('body.measurements.empty')}
            />
          ) : (
            <ReadingList key={site} metric={{ site }} onEdit={(edited) => setOpen({ edited })}>
              <SiteChips sites={sites} selected={site} onSelect={setChosen} />
            </ReadingList>
          )
        }
      </QueryView>
      {open && (
        <MeasurementSheet
          site={site}
          measuredSites={sites}
          edited={open.edited}
          onSaved={setChosen}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
}
