import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadingList } from '@/components/body/ReadingList';
import { VitalSheet } from '@/components/body/VitalSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { VITAL_KINDS, type Reading, type VitalKind } from '@/src/types/readings';

export default function VitalsScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<VitalKind>('steps');
  const [open, setOpen] = useState<{ edited?: Reading } | null>(null);
  return (
    <Screen
      title={t('body.vitals.title')}
      scroll={false}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('health.title')}
          tone="onHeader"
          onPress={() => router.navigate('/settings/health')}
        />
      }
      footer={<Button title={t(`body.vitals.add.${kind}`)} icon={Plus} onPress={() => setOpen({})} />}
    >
      <ReadingList
        key={kind}
        metric={{ kind }}
        onEdit={(edited) => setOpen({ edited })}
        empty={
          <EmptyState
            icon={HeartPulse}
            title={t('body.vitals.emptyTitle')}
            message={t('body.vitals.empty')}
          />
        }
      >
        <Segments
          label={t('body.vitals.title')}
          options={VITAL_KINDS.map((value) => ({ value, label: t(`body.vitals.kind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <Text variant="caption" tone="muted">
          {t('body.vitals.guidance')}
        </Text>
      </ReadingList>
      {open && <VitalSheet kind={kind} edited={open.edited} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
