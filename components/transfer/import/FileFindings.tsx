import Columns3 from 'lucide-react-native/icons/columns-3';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import type { ImportReview } from '@/hooks/transfer/use-import-review';
import { useFormat } from '@/hooks/ui/use-format';
import type { Draft } from '@/src/types/imports';
import { sumBy } from '@/src/utils/collections';

interface FileFindingsProps {
  fileName: string;
  draft: Draft;
  review: ImportReview;
  flagged: number;
  onMatchNames: () => void;
  onChangeColumns?: () => unknown;
}

const MOST_LISTED = 10;
const listed = (values: readonly (string | number)[]): string =>
  values.slice(0, MOST_LISTED).join(', ') + (values.length > MOST_LISTED ? ' …' : '');

/** What the file holds, and what of it is left out. */
export function FileFindings({
  fileName,
  draft,
  review: { rows, matches },
  flagged,
  onMatchNames,
  onChangeColumns,
}: FileFindingsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, skippedRows, skippedMeasures } = draft;
  const unmatched = matches.filter(({ exercise }) => !exercise).length;
  return (
    <>
      <Card flush>
        <View className="gap-3 p-4">
          <Text variant="smallStrong" tone="muted" numberOfLines={1} className="text-center">
            {fileName}
          </Text>
          <View className="flex-row">
            <StatTile label={t(`imports.preview.${kind}`)} value={format.number(rows.length)} />
            {kind === 'workouts' && (
              <StatTile
                label={t('imports.preview.sets')}
                value={format.number(sumBy(matches, ({ sets }) => sets))}
              />
            )}
            <StatTile
              label={t('imports.preview.flagged')}
              value={format.number(flagged)}
              tone={flagged > 0 ? 'primary' : 'body'}
            />
          </View>
        </View>
        {matches.length > 0 && (
          <>
            <Divider />
            <ListRow
              icon={Dumbbell}
              title={t('imports.names.title')}
              subtitle={
                unmatched > 0
                  ? t('imports.names.unmatched', { count: unmatched })
                  : t('imports.names.allMatched')
              }
              onPress={onMatchNames}
            />
          </>
        )}
        {onChangeColumns && (
          <>
            <Divider />
            <ListRow icon={Columns3} title={t('imports.columns.change')} onPress={onChangeColumns} />
          </>
        )}
      </Card>
      {rows.length === 0 ? (
        <Notice hue="danger" text={t('imports.refusal.nothingUsable')} />
      ) : (
        rows.every(({ duplicateOf }) => duplicateOf !== null) && (
          <Notice text={t('imports.preview.nothingNew')} />
        )
      )}
      {skippedRows.length > 0 && (
        <Notice
          text={t('imports.preview.skippedRows', { count: skippedRows.length, rows: listed(skippedRows) })}
        />
      )}
      {skippedMeasures.length > 0 && (
        <Notice text={t('imports.preview.skippedMeasures', { names: listed(skippedMeasures) })} />
      )}
    </>
  );
}
