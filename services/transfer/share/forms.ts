import { strFromU8 } from 'fflate';
import type { ShareForm } from '@/src/types/share';
import type { PickedFile } from '@/src/types/streams';
import { UserError } from '@/src/utils/messages';
import { isWithinJsonSize, readJson } from '@/src/utils/transfer/read-json';
import { MAX_SHARE_BYTES, packLink, tooLarge, unpackLink } from '@/src/utils/transfer/share/link';
import { SHARE_HEADER, shareDocument, sharedContent, type SharedContent } from '@/src/validators/share';

const withoutNulls = (_key: string, value: unknown): unknown => value ?? undefined;

/** The text form is `wording` with the link below it. Refuses what could not be received. */
export function writeShare(content: SharedContent, form: ShareForm, wording: string): string {
  if (!sharedContent.safeParse(content).success) throw new UserError('sharing.errors.unshareable');
  const json = JSON.stringify({ ...SHARE_HEADER, ...content }, withoutNulls, form === 'json' ? 2 : 0);
  if (!isWithinJsonSize(json)) throw tooLarge();
  if (form === 'json') return json;
  const text = form === 'link' ? packLink(json) : `${wording}\n${packLink(json)}`;
  if (!isWithinJsonSize(text)) throw tooLarge();
  return text;
}

const opensLikeJson = (text: string): boolean => /^\s*[{[]/.test(text);

/** Reads any of the three forms. */
export function readShare(text: string): SharedContent {
  if (!isWithinJsonSize(text)) throw tooLarge();
  // A title may open with a bracket, and a note in JSON may hold a link.
  const isJson = opensLikeJson(text) && text.trimEnd().endsWith('}');
  const json = (!isJson && unpackLink(text)) || text;
  if (!opensLikeJson(json)) throw new UserError('sharing.errors.noLink');
  return readJson(json, shareDocument);
}

export async function readShareFile(file: PickedFile): Promise<SharedContent> {
  try {
    if (file.size > MAX_SHARE_BYTES) throw tooLarge();
    return readShare(strFromU8(await file.bytes()));
  } finally {
    file.discard();
  }
}
