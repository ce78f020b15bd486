import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { showToast } from '@/hooks/ui/use-toast';
import { getRuntime } from '@/services/runtime';
import { readShare, readShareFile } from '@/services/transfer/share/forms';
import { addShare, previewShare, type SharePreview } from '@/services/transfer/share/receive';
import { i18n } from '@/src/i18n/i18n';
import type { Message } from '@/src/types/core';
import { UserError } from '@/src/utils/messages';
import { linkTo } from '@/src/utils/transfer/share/link';
import type { SharedContent } from '@/src/validators/share';

export type { SharePreview };

/** `serial` stands for the content in query keys, where up to 2 MB would be hashed on every render. */
export interface Received {
  serial: number;
  content: SharedContent;
}

interface Reading {
  received?: Received;
  error?: Message;
}

let lastSerial = 0;

const succeeded = (content: SharedContent): Reading => ({ received: { serial: ++lastSerial, content } });

const failed = (error: unknown): Reading => ({
  error: error instanceof UserError ? error.detail : { key: 'sharing.errors.unreadable' },
});

function readingOf(text: string): Reading {
  if (!text.trim()) return { error: { key: 'sharing.errors.empty' } };
  try {
    return succeeded(readShare(text));
  } catch (error) {
    return failed(error);
  }
}

interface Receiving extends Reading {
  readText(text: string): void;
  readFile(): Promise<void>;
  clear(): void;
}

/** Starts from the `data` of the link that opened the screen, if one did. */
export function useReceive(linkData: string | undefined): Receiving {
  const [reading, setReading] = useState(() => (linkData === undefined ? {} : readingOf(linkTo(linkData))));
  return {
    ...reading,
    readText: (text) => setReading(readingOf(text)),
    async readFile() {
      try {
        const file = await getRuntime().pickFile();
        if (file) setReading(succeeded(await readShareFile(file)));
      } catch (error) {
        setReading(failed(error));
      }
    },
    clear: () => setReading({}),
  };
}

/** Read once, so that adding it does not turn the preview into one of a second copy. */
export const useSharePreview = ({ serial, content }: Received): UseQueryResult<SharePreview> =>
  useLocalQuery({
    key: ['share', 'preview', serial],
    reads: [],
    load: (core) => previewShare(core, content),
  });

const add = defineAction(['routines', 'exercises', 'recipes', 'foods'], addShare);

const LISTS = { routine: '/', plan: '/plans', recipe: '/recipes' } as const;

/** Adds it, then shows the list that it joined. */
export async function acceptShare(content: SharedContent): Promise<void> {
  if (!(await add(content)).ok) return;
  showToast(i18n.t('routines.added', { name: content.name }));
  router.dismissTo(LISTS[content.kind]);
}
