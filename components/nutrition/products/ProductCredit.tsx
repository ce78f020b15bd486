import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openLink } from '@/hooks/ui/open-link';

/** The licence asks for this wherever Open Food Facts' data appears. */
export function ProductCredit(): ReactElement {
  const credit = useTranslation().t('foods.credit');
  return (
    <Touchable
      role="link"
      label={credit}
      onPress={() => openLink('https://openfoodfacts.org')}
      className="flex-row items-center gap-2 px-1"
    >
      <Text variant="caption" tone="muted" className="flex-1">
        {credit}
      </Text>
      <Icon glyph={ExternalLink} tone="muted" size={16} />
    </Touchable>
  );
}
