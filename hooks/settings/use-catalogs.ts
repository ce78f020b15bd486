import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { invalidateTopics, type Topic } from '@/hooks/data/query-client';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { showError, showToast } from '@/hooks/ui/use-toast';
import { downloadCatalog } from '@/services/remote/catalog-download';
import { CATALOG_ADDRESSES } from '@/services/remote/config';
import { getRuntime } from '@/services/runtime';
import { countInstalled, installCatalog } from '@/services/transfer/catalogs/install';
import { i18n } from '@/src/i18n/i18n';
import type { CatalogFile, CatalogId, CatalogProgress } from '@/src/types/catalogs';
import type { Message } from '@/src/types/core';
import { UserError } from '@/src/utils/messages';

interface Install {
  running?: { progress: CatalogProgress; cancel(): void };
  failure?: Message;
  /** Another address than the published one, for as long as the app stays open. */
  address?: string;
}

const CHANGES: Record<CatalogId, Topic[]> = {
  bls: ['foods', 'recipes', 'settings'],
  exercises: ['exercises'],
};
const PROGRESS_EVERY_MS = 150;

/** Outside any screen, so an install goes on while the user logs. */
const useInstalls = create<Record<CatalogId, Install>>(() => ({ bls: {}, exercises: {} }));

const update = (id: CatalogId, changes: Install): void =>
  useInstalls.setState((all) => ({ [id]: { ...all[id], ...changes } }));

export const useInstall = (id: CatalogId): Install => useInstalls((all) => all[id]);

export const useInstalledCounts = (): UseQueryResult<Record<CatalogId, number>> =>
  useLocalQuery({
    key: ['installedCatalogs'],
    reads: ['foods', 'exercises'],
    load: ({ db }) => db.read(countInstalled),
  });

export const addressOf = (id: CatalogId): string =>
  useInstalls.getState()[id].address ?? CATALOG_ADDRESSES[id];

async function install(id: CatalogId, open: (signal: AbortSignal) => Promise<CatalogFile>): Promise<void> {
  if (useInstalls.getState()[id].running) return;
  const { db, clock, stageDatabase } = getRuntime();
  const stop = new AbortController();
  let shown = { step: '', at: 0 };
  const onProgress = (progress: CatalogProgress): void => {
    if (progress.step === shown.step && clock.now() - shown.at < PROGRESS_EVERY_MS) return;
    shown = { step: progress.step, at: clock.now() };
    update(id, { running: { progress, cancel: () => stop.abort() }, failure: undefined });
  };
  try {
    onProgress({ step: 'connecting' });
    await installCatalog({ db, stageDatabase }, id, await open(stop.signal), {
      signal: stop.signal,
      onProgress,
    });
    await invalidateTopics(CHANGES[id]);
    showToast(i18n.t('catalogs.done', { name: i18n.t(`catalogs.${id}.name`) }));
  } catch (error) {
    if (stop.signal.aborted) return showToast(i18n.t('catalogs.cancelled'), 'info');
    if (!(error instanceof UserError)) console.warn(error);
    update(id, { failure: error instanceof UserError ? error.detail : { key: 'catalogs.errors.storage' } });
  } finally {
    stop.abort();
    update(id, { running: undefined });
  }
}

export function startDownload(id: CatalogId, address = addressOf(id)): void {
  update(id, { address });
  void install(id, (signal) => downloadCatalog(address, signal));
}

export function installFromFile(id: CatalogId): void {
  getRuntime()
    .pickFile()
    .then(
      (file) =>
        file && install(id, async () => ({ stream: file.stream(), size: file.size })).finally(file.discard),
    )
    .catch(showError);
}
