import type { Endpoint, KeyedProvider } from '@/src/types/capture';

const BASE_URLS = {
  openai: 'https://api.openai.com/v1',
  anthropic: 'https://api.anthropic.com/v1',
  gemini: 'https://generativelanguage.googleapis.com/v1',
};

const LOCAL_HOST =
  /^(localhost|[\w.-]+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?$/i;

export const endpointOf = (provider: KeyedProvider, typedUrl: string): Endpoint => ({
  provider,
  baseUrl: provider === 'compatible' ? typedUrl.trim().replace(/\/+$/, '') : BASE_URLS[provider],
});

/** With its port. Empty unless the address is a plain one, without a login, query or fragment. */
export const hostOf = (url: string): string =>
  /^https?:\/\/([\w.-]+(?::\d+)?)(\/[\w./~%-]*)?$/.exec(url)?.[1] ?? '';

/** A key or photo may travel unencrypted on the user's own network only. */
export const isSafeAddress = (url: string): boolean =>
  url.startsWith('https:') || LOCAL_HOST.test(hostOf(url));
