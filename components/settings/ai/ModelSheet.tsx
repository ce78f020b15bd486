import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface ModelSheetProps {
  models: string[];
  onChoose: (model: string) => void;
  onClose: () => void;
}

export function ModelSheet({ models, onChoose, onClose }: ModelSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const choose = (model: string): void => {
    onChoose(model);
    onClose();
  };
  return (
    <Sheet full title={t('capture.settings.chooseModel')} onClose={onClose}>
      <SearchField
        label={t('capture.settings.searchModels')}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-2"
      />
      <FlashList
        data={models.filter((model) => model.toLowerCase().includes(query.trim().toLowerCase()))}
        keyExtractor={(model) => model}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text tone="muted" className="p-4">
            {t('capture.settings.noModels')}
          </Text>
        }
        renderItem={({ item }) => <ListRow title={item} chevron={false} onPress={() => choose(item)} />}
      />
    </Sheet>
  );
}
