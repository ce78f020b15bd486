import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyOverview } from '@/components/body/BodyOverview';
import { WeighInList } from '@/components/body/WeighInList';
import { WeighInSheet } from '@/components/body/WeighInSheet';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/ui/use-now';
import type { WeighIn } from '@/src/types/body';

export default function BodyScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState<WeighIn | 'new' | null>(null);
  const edited = open !== null && open !== 'new' ? open : undefined;
  return (
    <Screen
      title={t('bodyweight.title')}
      scroll={false}
      footer={<Button title={t('bodyweight.add')} icon={Plus} onPress={() => setOpen('new')} />}
    >
      <WeighInList onEdit={setOpen}>
        <BodyOverview />
      </WeighInList>
      {open && <WeighInSheet date={edited?.date ?? today} edited={edited} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
