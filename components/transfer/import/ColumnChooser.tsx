import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CHOSEN_COLUMNS, type Columns, type Table } from '@/src/types/imports';

interface ColumnChooserProps {
  table: Table;
  isUnknown: boolean;
  columns: Columns;
  onChange: (columns: Columns) => void;
  onDone: () => void;
  onBack: () => void;
}

const SHOWN = { columns: 100, characters: 60 };

export function ColumnChooser({
  table,
  isUnknown,
  columns,
  onChange,
  onDone,
  onBack,
}: ColumnChooserProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(typeof CHOSEN_COLUMNS)[number] | null>(null);
  const titleOf = (index: number): string =>
    table.header[index]?.slice(0, SHOWN.characters) || t('imports.columns.numbered', { number: index + 1 });
  const exampleOf = (index: number): string | undefined =>
    table.rows.find(({ cells }) => cells[index])?.cells[index]?.slice(0, SHOWN.characters);
  const assign = (index: number | undefined): void => {
    const others = Object.entries(columns).filter(([, taken]) => taken !== index);
    onChange({ ...Object.fromEntries(others), [open!]: index });
    setOpen(null);
  };
  const isEnough =
    columns.start !== undefined && (columns.exercise ?? columns.weight ?? columns.value) !== undefined;
  return (
    <Screen
      title={t('imports.columns.title')}
      onBack={onBack}
      footer={<Button title={t('imports.columns.continue')} disabled={!isEnough} onPress={onDone} />}
    >
      {isUnknown && <Notice text={t('imports.columns.unknown')} />}
      <Text variant="small" tone="muted">
        {t('imports.columns.hint')}
      </Text>
      <RowGroup>
        {CHOSEN_COLUMNS.map((column) => {
          const index = columns[column];
          const subtitle =
            index === undefined
              ? t('imports.columns.none')
              : [titleOf(index), exampleOf(index)].filter(Boolean).join(': ');
          return (
            <ListRow
              key={column}
              title={t(`imports.columns.names.${column}`)}
              subtitle={subtitle}
              tone={index === undefined ? 'muted' : 'body'}
              onPress={() => setOpen(column)}
            />
          );
        })}
      </RowGroup>
      {open && (
        <Sheet title={t(`imports.columns.names.${open}`)} onClose={() => setOpen(null)}>
          <RowGroup>
            {table.header.slice(0, SHOWN.columns).map((_, index) => (
              <ListRow
                key={index}
                title={titleOf(index)}
                subtitle={exampleOf(index)}
                chevron={false}
                onPress={() => assign(index)}
              />
            ))}
            <ListRow
              title={t('imports.columns.none')}
              tone="muted"
              chevron={false}
              onPress={() => assign(undefined)}
            />
          </RowGroup>
        </Sheet>
      )}
    </Screen>
  );
}
