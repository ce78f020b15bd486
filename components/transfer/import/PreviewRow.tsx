import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TickMark } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import { useImportText } from '@/hooks/transfer/use-import-text';
import type { ReviewedItem } from '@/src/types/imports';
import { flagsOf } from '@/src/utils/transfer/import/review';

interface PreviewRowProps {
  row: ReviewedItem;
  ticked: boolean;
  isCorrected: boolean;
  onTick: (index: number, ticked: boolean) => void;
  onCorrect: (index: number) => void;
}

export const PreviewRow = memo(function PreviewRow({
  row,
  ticked,
  isCorrected,
  onTick,
  onCorrect,
}: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { index, item } = row;
  const { title, when, content, remarks } = useImportText(item);
  const flags = flagsOf(row);
  return (
    <View className="pt-2">
      <Card flush>
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          label={[title, when, content, ...flags.map((flag) => t(`imports.flags.${flag}`)), ...remarks].join(
            ', ',
          )}
          haptic="select"
          onPress={() => (item.start ? onTick(index, !ticked) : onCorrect(index))}
          className="flex-row items-center gap-3 px-4 py-3"
        >
          <TickMark checked={ticked} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="smallStrong" tone={item.start ? 'muted' : 'danger'} numberOfLines={1}>
              {when}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {content}
            </Text>
            {flags.length > 0 && (
              <View className="flex-row flex-wrap gap-1 pt-1">
                {flags.map((flag) => (
                  <Chip
                    key={flag}
                    text={t(`imports.flags.${flag}`)}
                    hue={flag === 'invalidDate' ? 'danger' : flag === 'duplicate' ? 'secondary' : 'primary'}
                  />
                ))}
              </View>
            )}
            {remarks.map((remark, at) => (
              <Text key={at} variant="caption" tone="muted" numberOfLines={3}>
                {remark}
              </Text>
            ))}
          </View>
        </Touchable>
        {(!item.start || isCorrected) && (
          <TextButton
            title={t('imports.preview.correct')}
            className="border-t border-border"
            onPress={() => onCorrect(index)}
          />
        )}
      </Card>
    </View>
  );
});
