import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { forgetKey, useAiReadiness } from '@/hooks/settings/use-ai-settings';
import { changeSettings, useSettings } from '@/hooks/settings/use-settings';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { ConnectionForm } from './ConnectionForm';

const PLACES = ['keyed', 'ondevice'] as const;

function RemoveKeyButton(): ReactElement {
  const { t } = useTranslation();
  const remove = async (): Promise<void> => {
    const question = { title: t('capture.settings.removeKeyTitle'), confirmLabel: t('common.remove') };
    if (await askToConfirm({ ...question, destructive: true })) await forgetKey();
  };
  return <Button title={t('capture.settings.removeKey')} variant="ghost" size="small" onPress={remove} />;
}

export function AiSettings(): ReactElement {
  const { t } = useTranslation();
  const { aiEnabled, aiProvider } = useSettings();
  const readiness = useAiReadiness();
  const place = aiProvider === 'none' ? 'keyed' : aiProvider;
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('capture.settings.enable')}
          subtitle={t('capture.settings.enableHint')}
          value={aiEnabled}
          onChange={(on) => changeSettings({ aiEnabled: on, aiProvider: place })}
        />
      </RowGroup>
      {aiEnabled && (
        <>
          <Segments
            label={t('capture.settings.place')}
            options={PLACES.map((value) => ({ value, label: t(`capture.settings.${value}`) }))}
            value={place}
            onChange={(chosen) => changeSettings({ aiProvider: chosen })}
          />
          <QueryView query={readiness}>
            {({ hasKey, hasModel }) =>
              place === 'keyed' ? (
                <ConnectionForm hasKey={hasKey} />
              ) : (
                <Notice
                  text={t(hasModel ? 'capture.settings.modelReady' : 'capture.settings.noModel')}
                  hue={hasModel ? 'success' : 'accent'}
                />
              )
            }
          </QueryView>
          <Text variant="small" tone="muted">
            {t('capture.consent.lookups')}
          </Text>
        </>
      )}
      {readiness.data?.hasKey && <RemoveKeyButton />}
    </>
  );
}
