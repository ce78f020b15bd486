import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { searchFoods } from '@/services/nutrition/food-search';
import { createNodeCore } from '../../support/node-core';
import type { Probe } from '../main';

const RESULTS = 5;
const queriesSchema = z.array(z.object({ query: z.string() }));

/** Each query's first results on a fresh install, with kcal per 100 g. */
export const probe: Probe = async (file) => {
  const queries = queriesSchema.safeParse(JSON.parse(readFileSync(file, 'utf8')));
  if (!queries.success) throw new Error(`Expected [{"query": "…"}]\n${z.prettifyError(queries.error)}`);
  const core = await createNodeCore();
  const results = await Promise.all(queries.data.map(({ query }) => searchFoods(core, query, RESULTS)));
  return results.map((hits) =>
    hits.flatMap((hit) => (hit.kind === 'food' ? [{ name: hit.food.name, kcal: hit.food.kcal100 }] : [])),
  );
};
