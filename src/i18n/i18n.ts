import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Message } from '@/src/types/core';
import { unpackMessage, UserError } from '@/src/utils/messages';
import { de } from './translations/de';
import { en } from './translations/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, de: { translation: de } };
export type Language = keyof typeof resources;

/** Its `language` is a whole locale such as `de-AT`, which also formats dates and numbers. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React shows strings as text, so escaping would only garble names.
  interpolation: { escapeValue: false },
});

/** The chosen language, in the region of the first device locale that speaks it. */
export function resolveLocale(choice: Language | 'system', deviceLocales: readonly string[]): string {
  const wanted: string[] = choice === 'system' ? Object.keys(resources) : [choice];
  return deviceLocales.find((tag) => wanted.includes(tag.split('-')[0]!)) ?? wanted[0]!;
}

/** For messages from validators and services, whose keys the compiler cannot check. */
export const translateMessage = ({ key, values }: Message): string =>
  i18n.t(key, { ...values, defaultValue: key });

/** For an error that zod or react-hook-form reports. */
export const translateFieldError = (packed: string | undefined): string | undefined =>
  packed && translateMessage(unpackMessage(packed));

/** Why something could not be loaded. */
export const explainLoadError = (error: unknown): string =>
  error instanceof UserError ? translateMessage(error.detail) : i18n.t('common.loadFailed');
