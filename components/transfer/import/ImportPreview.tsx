import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ToggleChip } from '@/components/ui/Chip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useImportDraft, type ReadableSource } from '@/hooks/transfer/use-import-draft';
import { useImportReview } from '@/hooks/transfer/use-import-review';
import { confirmImport } from '@/hooks/transfer/use-imports';
import { askToDiscard, useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import type { Columns, ImportResult, StoredLog } from '@/src/types/imports';
import { flagsOf, skippedCounts } from '@/src/utils/transfer/import/review';
import { FileFindings } from './FileFindings';
import { FileQuestions } from './FileQuestions';
import { NameMatches, type NamePicker } from './NameMatches';
import { PreviewRow } from './PreviewRow';
import { StartSheet } from './StartSheet';

interface ImportPreviewProps {
  source: ReadableSource;
  columns: Columns;
  log: StoredLog;
  /** False while `log` reloads: an outdated one would miss duplicates. */
  isCurrent: boolean;
  Picker: NamePicker;
  onChangeColumns?: () => void;
  onImported: (result: ImportResult) => void;
  onBack: () => void;
}

const CONTENT = { padding: 14 };
const FREE_SCROLLING = { disabled: true };

export function ImportPreview({
  source,
  columns,
  log,
  isCurrent,
  Picker,
  onChangeColumns,
  onImported,
  onBack,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { draft, ...reading } = useImportDraft(source, columns);
  const review = useImportReview(draft.items, log);
  const { rows, matches, isTicked } = review;
  const [onlyFlagged, setOnlyFlagged] = useState(false);
  const [isMatching, setMatching] = useState(false);
  const [correcting, setCorrecting] = useState<number | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const flagged = useMemo(() => rows.filter((row) => flagsOf(row).length > 0), [rows]);
  const ticked = rows.filter(isTicked);
  const isEdited = Object.keys(reading.corrected).length > 0 || review.isEdited;
  useUnsavedGuard(isEdited);

  const guarded = (leave: () => void) => async (): Promise<void> => {
    if (progress === null && (!isEdited || (await askToDiscard()))) leave();
  };
  const confirm = async (): Promise<void> => {
    const skipped = skippedCounts(
      rows.filter((row) => !isTicked(row)),
      draft.skippedRows.length,
    );
    setProgress(0);
    const outcome = await confirmImport(
      { fileName: source.fileName, items: ticked.map(({ item }) => item), matches },
      setProgress,
    );
    setProgress(null);
    if (outcome.ok) onImported({ ...outcome.value, skipped });
  };

  const header = (
    <View className="gap-3">
      <FileQuestions questions={draft.questions} answers={reading.answers} onAnswer={reading.answer} />
      <FileFindings
        fileName={source.fileName}
        draft={draft}
        review={review}
        flagged={flagged.length}
        onMatchNames={() => setMatching(true)}
        onChangeColumns={onChangeColumns && guarded(onChangeColumns)}
      />
      <View className="-mb-2 flex-row flex-wrap items-center justify-between">
        <TextButton
          title={t(ticked.length > 0 ? 'imports.preview.untickAll' : 'imports.preview.tickAll')}
          onPress={() => review.tickAll(ticked.length === 0)}
        />
        {(flagged.length > 0 || onlyFlagged) && (
          <ToggleChip
            text={t('imports.preview.onlyFlagged')}
            selected={onlyFlagged}
            onPress={() => setOnlyFlagged(!onlyFlagged)}
          />
        )}
      </View>
    </View>
  );
  const footer = (
    <>
      {progress === null ? (
        <Text variant="smallStrong" tone="muted" tabular className="text-center">
          {reading.isSettled
            ? t('imports.preview.ticked', { ticked: ticked.length, total: rows.length })
            : t('imports.questions.open')}
        </Text>
      ) : (
        <ProgressBar label={t('imports.preview.importing')} share={progress} />
      )}
      <Button
        title={t(progress === null ? 'imports.preview.confirm' : 'imports.preview.importing')}
        disabled={!isCurrent || !reading.isSettled || ticked.length === 0}
        onPress={confirm}
      />
    </>
  );
  return (
    <Screen title={t('imports.preview.title')} scroll={false} onBack={guarded(onBack)} footer={footer}>
      <FlashList
        data={onlyFlagged ? flagged : rows}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item: row }) => (
          <PreviewRow
            row={row}
            ticked={isTicked(row)}
            isCorrected={row.index in reading.corrected}
            onTick={review.tick}
            onCorrect={setCorrecting}
          />
        )}
        maintainVisibleContentPosition={FREE_SCROLLING}
        contentContainerStyle={CONTENT}
        ListHeaderComponent={header}
      />
      {isMatching && (
        <NameMatches
          matches={matches}
          Picker={Picker}
          onChoose={review.chooseExercise}
          onClose={() => setMatching(false)}
        />
      )}
      {correcting !== null && (
        <StartSheet
          item={draft.items[correcting]!}
          nearby={(draft.items[correcting - 1]?.start ?? draft.items[correcting + 1]?.start)?.date}
          onClose={() => setCorrecting(null)}
          onSave={(start) => {
            reading.correctStart(correcting, start);
            setCorrecting(null);
          }}
        />
      )}
    </Screen>
  );
}
