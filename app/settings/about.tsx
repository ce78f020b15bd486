import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import app from '@/app.json';
import { ProductCredit } from '@/components/nutrition/products/ProductCredit';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';

const CREDITS = [
  'catalogs.usdaCredit',
  'catalogs.bls.credit',
  'catalogs.exercises.credit',
  'catalogs.musclesCredit',
  'privacy.about.modelLabelled',
] as const;

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.about.title')}>
      <Card className="gap-1">
        <Text role="heading" variant="title">
          {app.expo.name}
        </Text>
        <Text variant="small" tone="muted">
          {t('privacy.about.version', { version: app.expo.version })}
        </Text>
      </Card>
      <SectionLabel title={t('onboarding.disclaimerTitle')} />
      <Card>
        <Text variant="small">{t('onboarding.disclaimer')}</Text>
      </Card>
      <SectionLabel title={t('privacy.about.credits')} />
      <Card className="gap-2">
        {CREDITS.map((credit) => (
          <Text key={credit} variant="caption" tone="muted" className="px-1">
            {t(credit)}
          </Text>
        ))}
        <ProductCredit />
      </Card>
    </Screen>
  );
}
