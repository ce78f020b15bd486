import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';

const PROMISES = ['storage', 'cloud', 'health', 'speech'] as const;
const REQUESTS = ['barcode', 'search', 'catalogs', 'models', 'analysis', 'usage', 'erasure'] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Card className="gap-3">
        {PROMISES.map((promise) => (
          <Text key={promise} variant="small">
            {t(`privacy.promises.${promise}`)}
          </Text>
        ))}
      </Card>
      <SectionLabel title={t('privacy.requestsTitle')} />
      <Text variant="small" tone="muted" className="px-1">
        {t('privacy.requestsIntro')}
      </Text>
      {REQUESTS.map((request) => (
        <Card key={request} className="gap-1">
          <Text role="heading" variant="strong">
            {t(`privacy.requests.${request}.to`)}
          </Text>
          <Text variant="small">{t('privacy.when', { trigger: t(`privacy.requests.${request}.when`) })}</Text>
          <Text variant="small">
            {t('privacy.holds', { content: t(`privacy.requests.${request}.holds`) })}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
