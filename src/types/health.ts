import type { DatedValue, Instant } from './core';

export interface Span {
  start: Instant;
  end: Instant;
}

export interface HealthReadings {
  /** The store's own daily totals, which count a step once however many devices saw it. */
  steps: DatedValue[];
  /** May overlap. */
  asleep: Span[];
  restingPulse: DatedValue[];
}

export const HEALTH_RECORD_KINDS = ['weight', 'workout', 'nutrition'] as const;
export type HealthRecordKind = (typeof HEALTH_RECORD_KINDS)[number];

export type HealthNutrients = Record<'kcal' | 'protein' | 'carbs' | 'fat', number | null>;

export type HealthRecord = Span & { id: string } & (
    | { kind: 'weight'; kg: number }
    | { kind: 'workout'; name: string | null }
    | ({ kind: 'nutrition' } & HealthNutrients)
  );

export type HealthDirection = 'read' | 'write';

export interface HealthStore {
  isAvailable(): Promise<boolean>;
  /** Shows the system's sheet. False when everything is known to be refused; iOS hides a refusal to read. */
  requestAccess(direction: HealthDirection): Promise<boolean>;
  /** The span starts at local midnight. A kind that may not be read comes back empty. */
  read(span: Span): Promise<HealthReadings>;
  writableKinds(): Promise<HealthRecordKind[]>;
  /** Replaces the record of the same id and a lower version. */
  save(record: HealthRecord, version: number): Promise<void>;
  remove(kind: HealthRecordKind, id: string): Promise<void>;
  openSettings(): Promise<void>;
}

export type HealthProblem = 'unavailable' | 'readRefused' | 'writeRefused' | 'noData' | 'partlyWritten';

export interface HealthReport {
  /** Null for a direction that did not run. */
  read: number | null;
  written: number | null;
  problems: HealthProblem[];
}
