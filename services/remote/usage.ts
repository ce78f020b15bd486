import axios from 'axios';
import { USAGE_EVENTS, type UsageEndpoint } from '@/src/types/usage';

const TIMEOUT_MS = 10_000;

/** Null when the build has no address, and then nothing is ever sent. */
export function createUsageEndpoint(url: string): UsageEndpoint | null {
  if (url === '') return null;
  const post = (path: string, body: object): Promise<boolean> =>
    axios.post(path, body, { baseURL: url, timeout: TIMEOUT_MS, withCredentials: false }).then(
      () => true,
      () => false,
    );
  return {
    report: (installId, counts) =>
      post('events', {
        installId,
        counts: Object.fromEntries(USAGE_EVENTS.map((event) => [event, counts[event]])),
      }),
    erase: (installId) => post('erase', { installId }),
  };
}
