import type { Food } from './nutrition';

export const KEYED_PROVIDERS = ['openai', 'anthropic', 'gemini', 'compatible'] as const;
export type KeyedProvider = (typeof KEYED_PROVIDERS)[number];

export interface Endpoint {
  provider: KeyedProvider;
  /** Without a closing slash. */
  baseUrl: string;
}

export interface AiConnection extends Endpoint {
  model: string;
}

/** How much of the table a photo covers. */
export interface FrameSize {
  longCm: number;
  shortCm: number;
  distanceCm: number;
}

export type MealInput =
  { kind: 'photo'; jpegBase64: string; frame: FrameSize | null } | { kind: 'text'; description: string };

export interface MealRequest {
  input: MealInput;
  /** The locale in which to name the foods. */
  locale: string;
  signal: AbortSignal;
}

export interface MealItem {
  name: string;
  grams: number;
  /** What else it might be. */
  alternatives: string[];
}

export interface MealAnalyzer {
  takes: Record<MealInput['kind'], boolean>;
  /** The address that receives the meal. Null when it stays on the phone. */
  recipient: string | null;
  analyze(request: MealRequest): Promise<MealItem[]>;
}

/** A recognised item with the foods that it may be, best first. */
export interface Suggestion extends MealItem {
  candidates: Food[];
}

/** Holds one secret. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** A model on the phone, which reads text only. */
export interface LanguageModel {
  isAvailable(): Promise<boolean>;
  /** Answers with JSON text that follows the schema. */
  generate(instructions: string, prompt: string, schema: object): Promise<string>;
}

export type SpeechEnding = 'done' | 'denied' | 'unavailable' | 'unheard';

export interface Speech {
  /** Reports the whole transcript as it grows, until the speaker pauses or `signal` aborts. */
  listen(onTranscript: (text: string) => void, signal: AbortSignal): Promise<SpeechEnding>;
}

export interface PlateCamera {
  /** `uri` is a temporary file. */
  shoot(): Promise<{ uri: string; frame: FrameSize | null }>;
}

export interface PlateCameraProps {
  ref?: { current: PlateCamera | null };
  torch: boolean;
  /** Null stops the detection. */
  onCode: ((code: string) => void) | null;
  onFailure: () => void;
}
