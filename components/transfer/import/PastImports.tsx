import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import { askToUndoImport, countsText, usePastImports } from '@/hooks/transfer/use-imports';
import { useFormat } from '@/hooks/ui/use-format';
import { localDateOf } from '@/src/utils/local-day';

export function PastImports(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <QueryView query={usePastImports()}>
      {(records) =>
        records.length > 0 && (
          <>
            <SectionLabel title={t('imports.undo.earlier')} />
            <RowGroup>
              {records.map((record) => (
                <View key={record.id} className="flex-row items-center pr-2">
                  <View className="flex-1">
                    <ListRow
                      title={record.fileName}
                      subtitle={`${format.date(localDateOf(record.importedAt), 'dayMonthYear')} · ${countsText(record.added)}`}
                    />
                  </View>
                  <TextButton
                    title={t('common.undo')}
                    label={t('imports.undo.label', { name: record.fileName })}
                    onPress={() => askToUndoImport(record)}
                  />
                </View>
              ))}
            </RowGroup>
          </>
        )
      }
    </QueryView>
  );
}
