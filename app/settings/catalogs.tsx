import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductCredit } from '@/components/nutrition/products/ProductCredit';
import { CatalogCard } from '@/components/settings/catalogs/CatalogCard';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useInstalledCounts } from '@/hooks/settings/use-catalogs';
import { CATALOG_IDS } from '@/src/types/catalogs';

export default function CatalogsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('catalogs.title')}>
      <Text variant="small" tone="muted" className="px-1">
        {t('catalogs.intro')}
      </Text>
      <QueryView query={useInstalledCounts()}>
        {(counts) => CATALOG_IDS.map((id) => <CatalogCard key={id} id={id} installed={counts[id]} />)}
      </QueryView>
      <SectionLabel title={t('catalogs.otherSources')} />
      <Card className="gap-2">
        <Text variant="caption" tone="muted" className="px-1">
          {t('catalogs.usdaCredit')}
        </Text>
        <Text variant="caption" tone="muted" className="px-1">
          {t('catalogs.musclesCredit')}
        </Text>
        <ProductCredit />
      </Card>
    </Screen>
  );
}
