import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { showError, showToast } from '@/hooks/ui/use-toast';
import { outbox } from '@/services/device/outbox';
import { writeShare } from '@/services/transfer/share/forms';
import { contentOf, readParcel } from '@/services/transfer/share/send';
import { i18n } from '@/src/i18n/i18n';
import type { Outline, Parcel, ShareForm, ShareKind } from '@/src/types/share';
import { UserError } from '@/src/utils/messages';
import { outlineText } from '@/src/utils/transfer/share/outline-text';

export const useParcel = (target: { kind: ShareKind; id: string } | null): UseQueryResult<Parcel | null> =>
  useLocalQuery({
    key: ['share', 'parcel', target],
    reads: ['routines', 'exercises', 'recipes', 'foods'],
    load: async ({ db }) => target && db.read((tx) => readParcel(tx, target.kind, target.id)),
  });

interface Outgoing {
  parcel: Parcel;
  outline: Outline;
  form: ShareForm;
}

async function handOver(
  { parcel, outline, form }: Outgoing,
  send: (text: string) => Promise<void>,
): Promise<void> {
  try {
    const wording = `${outlineText(outline)}\n\n${i18n.t('sharing.linkIntro')}`;
    await send(writeShare(contentOf(parcel, i18n.language), form, wording));
  } catch (cause) {
    showError(cause instanceof UserError ? cause : new UserError('sharing.sendFailed', undefined, { cause }));
  }
}

export const copyShare = (outgoing: Outgoing): Promise<void> =>
  handOver(outgoing, async (text) => {
    await outbox.copy(text);
    showToast(i18n.t('sharing.copied'));
  });

export const sendShareFile = (outgoing: Outgoing): Promise<void> =>
  handOver(outgoing, (text) =>
    outbox.sendFile({
      name: outgoing.parcel.name,
      extension: outgoing.form === 'json' ? 'json' : 'txt',
      text,
    }),
  );
