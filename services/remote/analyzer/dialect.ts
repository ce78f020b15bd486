import type { z } from 'zod';

export interface Question {
  model: string;
  instructions: string;
  prompt: string;
  jpegBase64: string | null;
  /** Null asks without one. */
  schema: object | null;
}

/** Reasoning counts towards it. */
export const MAX_OUTPUT_TOKENS = 8000;

/** How one provider wants to be asked, and how it answers. Paths follow its base address. */
export interface Dialect {
  headers(key: string): Record<string, string>;
  ask(question: Question): { path: string; body: object };
  /** The text of a finished answer. A refused or cut-off one does not parse. */
  answer: z.ZodType<string>;
  /** The query for one page of `/models`. */
  pageQuery(cursor?: string): object;
  modelPage: z.ZodType<{ models: string[]; next?: string }>;
}
