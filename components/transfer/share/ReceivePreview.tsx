import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '@/constants/limits';
import { useOutline } from '@/hooks/transfer/use-outline';
import { acceptShare, useSharePreview, type Received, type SharePreview } from '@/hooks/transfer/use-receive';
import { hasOverlongText } from '@/src/utils/transfer/share/overlong';
import { OutlineList } from './OutlineList';

function Contents({ parcel, newIds, nameTaken }: SharePreview): ReactElement {
  const { t } = useTranslation();
  const outline = useOutline(parcel);
  const newThings = parcel.kind === 'recipe' ? 'sharing.receive.newFoods' : 'sharing.receive.newExercises';
  return (
    <OutlineList outline={outline} newIds={newIds}>
      {nameTaken && <Notice hue="accent" text={t('sharing.receive.nameTaken')} />}
      {hasOverlongText(outline) && (
        <Notice
          hue="accent"
          text={t('sharing.receive.overlong', { name: NAME_MAX_LENGTH, note: NOTE_MAX_LENGTH })}
        />
      )}
      {newIds.size > 0 && <Notice text={t(newThings, { count: newIds.size })} />}
    </OutlineList>
  );
}

export function ReceivePreview({
  received,
  onCancel,
}: {
  received: Received;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useSharePreview(received);
  const { content } = received;
  return (
    <Screen
      title={t('sharing.receive.preview')}
      scroll={!query.data}
      footer={
        <>
          <Button
            title={t(`sharing.receive.add.${content.kind}`)}
            disabled={!query.data}
            onPress={() => acceptShare(content)}
          />
          <Button title={t('sharing.receive.other')} variant="ghost" size="small" onPress={onCancel} />
        </>
      }
    >
      <QueryView query={query}>{(preview) => <Contents {...preview} />}</QueryView>
    </Screen>
  );
}
