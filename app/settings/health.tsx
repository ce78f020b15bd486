import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyLink } from '@/components/body/BodyLink';
import { Button } from '@/components/ui/Button';
import { RowGroup, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHealthSync } from '@/hooks/body/use-health-sync';
import { useSettings } from '@/hooks/settings/use-settings';

export default function HealthScreen(): ReactElement {
  const { t } = useTranslation();
  const { healthRead, healthWrite } = useSettings();
  const { report, busy, failed, sync, setSwitch, openSettings } = useHealthSync();
  const action = openSettings && { title: t('common.openSettings'), onPress: openSettings };
  const switches = [
    ['read', healthRead],
    ['write', healthWrite],
  ] as const;
  return (
    <Screen
      title={t('health.title')}
      footer={
        <Button
          title={t(busy ? 'health.syncing' : 'health.sync')}
          icon={RefreshCw}
          disabled={busy || !(healthRead || healthWrite)}
          onPress={sync}
        />
      }
    >
      <Text variant="small" tone="muted">
        {t('health.intro')}
      </Text>
      <RowGroup>
        {switches.map(([direction, on]) => (
          <SwitchRow
            key={direction}
            title={t(`health.${direction}.title`)}
            subtitle={t(`health.${direction}.summary`)}
            value={on}
            disabled={busy}
            onChange={(next) => setSwitch(direction, next)}
          />
        ))}
      </RowGroup>
      {report?.read ? <Notice text={t('health.read.done', { count: report.read })} /> : null}
      {typeof report?.written === 'number' && (
        <Notice text={t('health.write.done', { count: report.written })} />
      )}
      {report?.problems.map((problem) => (
        <Notice key={problem} hue="primary" text={t(`health.problem.${problem}`)} action={action} />
      ))}
      {failed && <Notice hue="primary" text={t('health.failed')} action={action} />}
      <RowGroup>
        <BodyLink to="/body/vitals" />
      </RowGroup>
    </Screen>
  );
}
