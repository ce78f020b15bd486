import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ReadableSource } from '@/hooks/transfer/use-import-draft';
import { useStoredLog } from '@/hooks/transfer/use-imports';
import type { Columns, ImportResult } from '@/src/types/imports';
import { namedColumns } from '@/src/utils/transfer/import/columns';
import { ColumnChooser } from './ColumnChooser';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';
import type { NamePicker } from './NameMatches';

interface ImportStepsProps {
  source: ReadableSource;
  Picker: NamePicker;
  onClose: () => void;
}

/** From a file that was read to what it added: its columns if they are unknown, the preview, the summary. */
export function ImportSteps({ source, Picker, onClose }: ImportStepsProps): ReactElement {
  const { t } = useTranslation();
  const log = useStoredLog();
  const isTable = source.kind === 'table';
  const [columns, setColumns] = useState<Columns>(() =>
    isTable ? (source.columns ?? namedColumns(source.table.header)) : {},
  );
  const [isChoosing, setChoosing] = useState(isTable && !source.columns);
  const [result, setResult] = useState<ImportResult | null>(null);

  if (result) return <ImportSummary result={result} onClose={onClose} />;
  if (isTable && isChoosing) {
    return (
      <ColumnChooser
        table={source.table}
        isUnknown={!source.columns}
        columns={columns}
        onChange={setColumns}
        onDone={() => setChoosing(false)}
        onBack={onClose}
      />
    );
  }
  if (!log.isSuccess) {
    return (
      <Screen title={t('imports.preview.title')} onBack={onClose}>
        <QueryView query={log}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <ImportPreview
      source={source}
      columns={columns}
      log={log.data}
      isCurrent={!log.isFetching}
      Picker={Picker}
      onChangeColumns={isTable ? () => setChoosing(true) : undefined}
      onImported={setResult}
      onBack={onClose}
    />
  );
}
