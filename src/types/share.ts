import type { RecipeDraft } from './diary';
import type { RoutineDraft } from './routines';
import type { Exercise } from './training';

export const SHARE_KINDS = ['routine', 'plan', 'recipe'] as const;
export type ShareKind = (typeof SHARE_KINDS)[number];

export const SHARE_FORMS = ['link', 'text', 'json'] as const;
export type ShareForm = (typeof SHARE_FORMS)[number];

/** A routine travels as a list of one, under its own name. */
export interface TrainingParcel {
  kind: 'routine' | 'plan';
  name: string;
  routines: RoutineDraft[];
  exercises: Record<string, Exercise>;
}

export interface RecipeParcel extends Omit<RecipeDraft, 'id'> {
  kind: 'recipe';
}

/** What is shared or received, in terms of this device's exercises and foods. */
export type Parcel = TrainingParcel | RecipeParcel;

export interface Arrival<P extends Parcel = Parcel> {
  parcel: P;
  /** Its exercises or foods that this device lacks. */
  newIds: Set<string>;
}

export interface OutlineLine {
  title: string;
  /** "3 × 8–12" or "250 g" */
  amount: string;
  detail: string;
  note: string | null;
  /** The exercise's or food's. */
  id: string;
}

/** A parcel in words, for the preview and the text form. */
export interface Outline {
  title: string;
  summary: string;
  note: string | null;
  sections: { title: string | null; note: string | null; lines: OutlineLine[] }[];
}
