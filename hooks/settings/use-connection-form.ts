import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { showToast } from '@/hooks/ui/use-toast';
import { keychain } from '@/services/device/keychain';
import { readKey } from '@/services/nutrition/capture/ai-key';
import { listModels } from '@/services/remote/analyzer/keyed';
import { getRuntime } from '@/services/runtime';
import { explainLoadError, i18n } from '@/src/i18n/i18n';
import type { Endpoint, KeyedProvider } from '@/src/types/capture';
import { endpointOf } from '@/src/utils/nutrition/ai-endpoint';
import { connectionFormSchema } from '@/src/validators/capture';
import { saveConnection } from './use-ai-settings';
import { useSettings } from './use-settings';

type Typed = z.input<typeof connectionFormSchema>;
type Checked = z.output<typeof connectionFormSchema>;
type KeyTest = { models: string[] } | { problem: string };

interface ConnectionForm {
  control: Control<Typed, unknown, Checked>;
  dirty: boolean;
  endpoint: Endpoint;
  /** The saved key belongs to the address shown. */
  keySaved: boolean;
  /** The last test of the address and key shown. */
  test: KeyTest | null;
  chooseProvider(provider: KeyedProvider): void;
  chooseModel(model: string): void;
  runTest(): Promise<void>;
  save(): Promise<void>;
}

export function useConnectionForm(hasKey: boolean): ConnectionForm {
  const { aiConnection: saved } = useSettings();
  const { control, formState, handleSubmit, getValues, setValue, setError, clearErrors, reset } = useForm({
    resolver: zodResolver(connectionFormSchema),
    defaultValues: {
      provider: saved?.provider ?? 'openai',
      baseUrl: saved?.provider === 'compatible' ? saved.baseUrl : '',
      key: '',
      model: saved?.model ?? '',
    },
  });
  const [provider, typedUrl, typedKey] = useWatch({ control, name: ['provider', 'baseUrl', 'key'] });
  const endpoint = endpointOf(provider, typedUrl);
  const keySaved = hasKey && saved?.baseUrl === endpoint.baseUrl;
  const subject = `${endpoint.baseUrl} ${typedKey}`;
  const [tested, setTested] = useState<{ subject: string; test: KeyTest } | null>(null);

  const withKey = (use: (values: Checked) => Promise<unknown>): (() => Promise<void>) =>
    handleSubmit(async (values) => {
      const key = values.key || (keySaved && (await readKey({ db: getRuntime().db, keychain })));
      if (key) await use({ ...values, key });
      else setError('key', { message: 'validation.required' });
    });
  const chooseModel = (model: string): void => {
    setValue('model', model, { shouldDirty: true });
    clearErrors('model');
  };

  return {
    control,
    dirty: formState.isDirty,
    endpoint,
    keySaved,
    test: tested?.subject === subject ? tested.test : null,
    chooseProvider(chosen) {
      if (chosen === provider) return;
      setValue('provider', chosen, { shouldDirty: true });
      // A key typed for one provider must not be tested against another.
      setValue('key', '', { shouldDirty: true });
      chooseModel(chosen === saved?.provider ? saved.model : '');
    },
    chooseModel,
    runTest: withKey(async ({ key }) => {
      const test = await listModels(endpoint, key).then(
        (models) => ({ models }),
        (error: unknown) => ({ problem: explainLoadError(error) }),
      );
      setTested({ subject, test });
    }),
    save: withKey(async ({ key, model }) => {
      if (!model) return setError('model', { message: 'capture.settings.needsModel' });
      if (!(await saveConnection({ ...endpoint, model }, key)).ok) return;
      reset({ ...getValues(), key: '' });
      showToast(i18n.t('capture.settings.saved'));
    }),
  };
}
