import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Clock } from '@/src/types/core';
import type { ProductCatalog } from '@/src/types/products';
import { HOUR_MS, MINUTE_MS } from '@/src/utils/local-day';
import { UserError } from '@/src/utils/messages';
import { clamp } from '@/src/utils/units';
import { productReply, searchReply } from '@/src/validators/open-food-facts';
import { createRateLimit, type RateLimit } from './rate-limit';

const PRODUCT_READS_PER_MINUTE = 15;
const SEARCHES_PER_MINUTE = 10;
const PAUSE_LIMITS_MS = { min: MINUTE_MS, max: HOUR_MS };
const PAGE_SIZE = 20;
const HIT_FIELDS = ['code', 'product_name', 'brands', 'nutriments'];
const PRODUCT_FIELDS = [...HIT_FIELDS, 'serving_quantity', 'serving_quantity_unit'].join(',');

interface Options {
  productUrl: string;
  searchUrl: string;
  userAgent: string | null;
  clock: Clock;
  timeoutMs?: number;
}

/** The search reads Lucene syntax. Its word operators count in capitals only. */
const plainWords = (query: string): string =>
  query
    .replace(/[-+&|!(){}[\]^"~*?:\\/<>=\s]+/g, ' ')
    .trim()
    .toLowerCase();

/** The service asked for a rest, so no other address of it is tried either. */
class Paused extends UserError {
  constructor(ms: number) {
    super('foods.online.paused', { count: Math.ceil(ms / MINUTE_MS) });
  }
}

export function createOpenFoodFacts({
  productUrl,
  searchUrl,
  userAgent,
  clock,
  timeoutMs = 10_000,
}: Options): ProductCatalog {
  const http = axios.create({
    headers: userAgent ? { 'User-Agent': userAgent } : {},
    withCredentials: false,
    validateStatus: null,
  });
  const reads = createRateLimit(clock, PRODUCT_READS_PER_MINUTE);
  const searches = createRateLimit(clock, SEARCHES_PER_MINUTE);

  async function send<T>(limit: RateLimit, reply: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const waitMs = limit.claim();
    if (waitMs > 0) throw new Paused(waitMs);
    const { status, headers, data } = await http.request(request).catch((cause: unknown) => {
      const key = request.signal?.aborted ? 'foods.online.slow' : 'foods.online.unreachable';
      throw new UserError(key, undefined, { cause });
    });
    if (status === 429 || status === 503) {
      const pauseMs = clamp((Number(headers['retry-after']) || 0) * 1000, PAUSE_LIMITS_MS);
      limit.pause(pauseMs);
      throw new Paused(pauseMs);
    }
    const parsed = reply.safeParse(data);
    if (!parsed.success || status >= 500) throw new UserError('foods.online.unreadable');
    return parsed.data;
  }

  return {
    lookUp: (barcode) =>
      send(reads, productReply, {
        url: `${productUrl}/api/v2/product/${encodeURIComponent(barcode)}.json`,
        params: { fields: PRODUCT_FIELDS },
        signal: AbortSignal.timeout(timeoutMs),
      }),

    async search(query, language) {
      const q = plainWords(query);
      if (q === '') return [];
      // One deadline covers both addresses.
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        // POST keeps the words out of the address, and so out of access logs.
        return await send(searches, searchReply, {
          method: 'post',
          url: `${searchUrl}/search`,
          data: { q, langs: [...new Set([language, 'en'])], page_size: PAGE_SIZE, fields: HIT_FIELDS },
          signal,
        });
      } catch (error) {
        if (error instanceof Paused || signal.aborted) throw error;
        // The first search is in beta, and does not answer browsers.
        return send(searches, searchReply, {
          url: `${productUrl}/cgi/search.pl`,
          params: {
            search_terms: q,
            search_simple: 1,
            action: 'process',
            json: 1,
            page_size: PAGE_SIZE,
            fields: PRODUCT_FIELDS,
          },
          signal,
        });
      }
    },
  };
}
