import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplementHistory } from '@/components/nutrition/intake/SupplementHistory';
import { SupplementLookup } from '@/components/nutrition/intake/SupplementLookup';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import { setArchived } from '@/hooks/nutrition/intake/use-supplements';

export default function SupplementScreen(): ReactElement {
  const { t } = useTranslation();
  const text = useIntakeText();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SupplementLookup id={id}>
      {(plan) => (
        <Screen title={text.name(plan)}>
          {plan.archived ? (
            <Notice
              icon={Archive}
              text={t('intake.detail.archivedNotice')}
              action={{ title: t('intake.detail.restore'), onPress: () => setArchived(id, false) }}
            />
          ) : (
            <RowGroup>
              <ListRow
                title={text.summary(plan)}
                value={t('common.edit')}
                onPress={() => router.navigate(`/supplements/edit?id=${id}`)}
              />
            </RowGroup>
          )}
          <SupplementHistory id={id} />
          {!plan.archived && (
            <TextButton
              icon={Archive}
              tone="muted"
              title={t('intake.detail.archive')}
              onPress={() => setArchived(id, true)}
            />
          )}
        </Screen>
      )}
    </SupplementLookup>
  );
}
