import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/ui/Menu';
import { askToDeleteRoutine, duplicateRoutine } from '@/hooks/training/use-programme';
import { openShare } from '@/hooks/transfer/open-share';
import type { Routine } from '@/src/types/training';

export function RoutineMenu({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuButton
      title={routine.name}
      items={[
        {
          title: t('common.edit'),
          icon: Pencil,
          onPress: () => router.navigate({ pathname: '/routines/edit', params: { id: routine.id } }),
        },
        { title: t('routines.duplicate'), icon: Copy, onPress: () => duplicateRoutine(routine) },
        { title: t('sharing.share'), icon: Share, onPress: () => openShare('routine', routine.id) },
        {
          title: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => askToDeleteRoutine(routine),
        },
      ]}
    />
  );
}
