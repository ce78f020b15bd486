import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ToggleChip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useConnectionForm } from '@/hooks/settings/use-connection-form';
import { useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import { KEYED_PROVIDERS } from '@/src/types/capture';
import { hostOf } from '@/src/utils/nutrition/ai-endpoint';
import { ModelSheet } from './ModelSheet';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function ConnectionForm({ hasKey }: { hasKey: boolean }): ReactElement {
  const { t } = useTranslation();
  const form = useConnectionForm(hasKey);
  const { control, test, keySaved } = form;
  const { provider, baseUrl } = form.endpoint;
  const [picking, setPicking] = useState(false);
  useUnsavedGuard(form.dirty);
  const host = hostOf(baseUrl);
  return (
    <>
      <Card className="gap-3">
        <Field label={t('capture.settings.provider')}>
          <View className="flex-row flex-wrap gap-x-2">
            {KEYED_PROVIDERS.map((value) => (
              <ToggleChip
                key={value}
                text={t(`capture.providers.${value}`)}
                selected={value === provider}
                onPress={() => form.chooseProvider(value)}
              />
            ))}
          </View>
        </Field>
        {provider === 'compatible' && (
          <FormField
            control={control}
            name="baseUrl"
            label={t('capture.settings.address')}
            hint={t('capture.settings.addressHint')}
            inputMode="url"
            {...VERBATIM}
          />
        )}
        <FormField
          control={control}
          name="key"
          label={t('capture.settings.key')}
          placeholder={keySaved ? t('capture.settings.keySaved') : undefined}
          hint={t(Platform.OS === 'web' ? 'capture.settings.keyInMemory' : 'capture.settings.keyInKeychain')}
          secureTextEntry
          {...VERBATIM}
        />
        <Button title={t('capture.settings.test')} variant="secondary" size="small" onPress={form.runTest} />
        {test && 'problem' in test && <Notice text={test.problem} hue="danger" />}
        {test && 'models' in test && (
          <Notice
            text={t('capture.settings.keyWorks', { count: test.models.length })}
            hue="success"
            action={{ title: t('capture.settings.chooseModel'), onPress: () => setPicking(true) }}
          />
        )}
        <FormField
          control={control}
          name="model"
          label={t('capture.settings.model')}
          hint={t('capture.settings.modelHint')}
          {...VERBATIM}
        />
        <Button title={t('common.save')} disabled={keySaved && !form.dirty} onPress={form.save} />
      </Card>
      {host !== '' && <Notice text={t('capture.consent.sent', { host })} />}
      {provider === 'gemini' && <Notice text={t('capture.settings.freeTier')} hue="accent" />}
      {picking && test && 'models' in test && (
        <ModelSheet models={test.models} onChoose={form.chooseModel} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
