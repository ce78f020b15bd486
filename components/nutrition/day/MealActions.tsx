import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/Menu';

export type MealAction = 'add' | 'copy' | 'saveAsRecipe' | 'clear';

interface MealActionsProps {
  name: string;
  hasEntries: boolean;
  onAction: (action: MealAction) => unknown;
}

/** Knows nothing of the day, so that a switch of day does not redraw it. */
export const MealActions = memo(function MealActions({
  name,
  hasEntries,
  onAction,
}: MealActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {hasEntries && (
        <MenuButton
          title={name}
          items={[
            { title: t('diary.copy.meal'), icon: Copy, onPress: () => onAction('copy') },
            { title: t('diary.copy.asRecipe'), icon: CookingPot, onPress: () => onAction('saveAsRecipe') },
            {
              title: t('diary.copy.clear'),
              icon: Trash,
              destructive: true,
              onPress: () => onAction('clear'),
            },
          ]}
        />
      )}
      <IconButton
        round
        icon={Plus}
        label={t('diary.day.addTo', { meal: name })}
        onPress={() => onAction('add')}
      />
    </>
  );
});
