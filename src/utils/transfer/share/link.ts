import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad, hex } from '@scure/base';
import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';
import { UserError } from '../../messages';
import { JSON_LIMITS, MEGABYTE } from '../read-json';

const RECEIVE_PATH = 'transfer/receive?data=';
const CHECK_BYTES = 4;
/** DEFLATE expands at most about a thousandfold, so one slice overshoots the limit by at most 1 MB. */
const SLICE_BYTES = 1024;

export const MAX_SHARE_BYTES = JSON_LIMITS.megabytes * MEGABYTE;
export const tooLarge = (): UserError => new UserError('sharing.errors.tooLarge', JSON_LIMITS);

const checkOf = (packed: Uint8Array): string => hex.encode(sha256(packed).subarray(0, CHECK_BYTES));

export const linkTo = (data: string): string => `gymlog://${RECEIVE_PATH}${data}`;

export function packLink(json: string): string {
  const packed = deflateSync(strToU8(json), { level: 9 });
  return linkTo(`${base64urlnopad.encode(packed)}.${checkOf(packed)}`);
}

function inflate(packed: Uint8Array): string {
  const unpacked = new Uint8Array(MAX_SHARE_BYTES);
  let size = 0;
  const stream = new Inflate((chunk) => {
    if (size + chunk.length > MAX_SHARE_BYTES) throw tooLarge();
    unpacked.set(chunk, size);
    size += chunk.length;
  });
  for (let from = 0; from < packed.length; from += SLICE_BYTES) {
    stream.push(packed.subarray(from, from + SLICE_BYTES), from + SLICE_BYTES >= packed.length);
  }
  return strFromU8(unpacked.subarray(0, size));
}

/** The JSON in a text's last link, or null when it has none. Mail programs may have wrapped and quoted it. */
export function unpackLink(text: string): string | null {
  const joined = text.replace(/[\s>]+/g, '');
  const start = joined.lastIndexOf(RECEIVE_PATH);
  if (start < 0) return null;
  const [data = '', after = ''] = joined.slice(start + RECEIVE_PATH.length).split('.', 2);
  try {
    const packed = base64urlnopad.decode(data);
    if (!after.startsWith(checkOf(packed))) throw new Error('The checksum differs');
    return inflate(packed);
  } catch (cause) {
    throw cause instanceof UserError ? cause : new UserError('sharing.errors.damaged', undefined, { cause });
  }
}
