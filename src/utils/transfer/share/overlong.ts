import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '@/constants/limits';
import type { Outline } from '@/src/types/share';

export const hasOverlongText = (outline: Outline): boolean =>
  [outline, ...outline.sections, ...outline.sections.flatMap(({ lines }) => lines)].some(
    ({ title, note }) => (title?.length ?? 0) > NAME_MAX_LENGTH || (note?.length ?? 0) > NOTE_MAX_LENGTH,
  );
