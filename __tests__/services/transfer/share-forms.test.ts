import fc from 'fast-check';
import { readShare, readShareFile, writeShare } from '@/services/transfer/share/forms';
import { UserError } from '@/src/utils/messages';
import { MAX_SHARE_BYTES, packLink } from '@/src/utils/transfer/share/link';
import { SLED } from '../../support/share';

const exercise = { ...SLED, catalogId: null };
const item = { exercise, targetSets: 3, targetReps: '20 m', restSec: 90, supersetGroup: null, note: null };
const legs = { kind: 'routine', name: 'Legs', note: null, items: [item] };
const link = writeShare(legs, 'link', '');
const json = writeShare(legs, 'json', '');

function outcomeOf(text) {
  try {
    return readShare(text);
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return error.detail;
  }
}

const mangled = (text) =>
  fc
    .tuple(fc.nat(text.length), fc.oneof(fc.nat(3), fc.nat(text.length)), fc.string({ maxLength: 3 }))
    .map(([at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut));

test('a link is read inside a message, also wrapped and quoted', () => {
  expect(link).toMatch(/^gymlog:\/\/transfer\/receive\?data=[\w-]+\.[0-9a-f]{8}$/);
  expect(readShare(`Try this: ${link}. See you`)).toEqual(legs);
  expect(readShare(link.replace(/.{30}/g, '$&\r\n> '))).toEqual(legs);
  expect(readShare(`\uFEFF${json}`)).toEqual(legs);
});

test('a mangled link is refused, and never read as something else', () =>
  fc.assert(
    fc.property(mangled(link), (text) => {
      const outcome = outcomeOf(text);
      if (outcome.key) expect(outcome.key).toMatch(/damaged|noLink/);
      else expect(outcome).toEqual(legs);
    }),
    { seed: 6, numRuns: 500 },
  ));

test('mangled JSON, bare or in a link, is refused with a message or is valid', () =>
  fc.assert(
    fc.property(fc.oneof(mangled(json), fc.json(), fc.string()), fc.boolean(), (text, packed) => {
      const outcome = outcomeOf(packed ? packLink(text) : text);
      if (outcome.key) expect(outcome.key).toMatch(/^(sharing\.errors|imports\.json)\./);
      else expect(readShare(writeShare(outcome, 'json', ''))).toEqual(outcome);
    }),
    { seed: 6, numRuns: 500 },
  ));

test.each([
  ['words without a link', 'Legs\n- Squat: 3 × 5', { key: 'sharing.errors.noLink' }],
  ['a cut link', link.slice(0, -20), { key: 'sharing.errors.damaged' }],
  ['other JSON', '{"workouts": []}', { key: 'sharing.errors.otherJson' }],
  ['a later version', '{"format": "gymlog-share", "version": 2}', { key: 'sharing.errors.newer' }],
  [
    'a value out of range',
    json.replace('"targetSets": 3', '"targetSets": 0'),
    { key: 'imports.json.invalid', values: { line: 19, field: 'items[0].targetSets' } },
  ],
  ['21 levels', packLink('['.repeat(21) + ']'.repeat(21)), { key: 'imports.json.tooDeep' }],
  ['a text over 2 MB', 'x'.repeat(MAX_SHARE_BYTES) + link, { key: 'sharing.errors.tooLarge' }],
  [
    'a link that unpacks to more',
    packLink(json.padEnd(MAX_SHARE_BYTES + 1)),
    { key: 'sharing.errors.tooLarge' },
  ],
])('%s is refused by name', (_name, text, message) => expect(outcomeOf(text)).toMatchObject(message));

test('a link that unpacks to exactly 2 MB is read', () => {
  expect(readShare(packLink(json.padEnd(MAX_SHARE_BYTES)))).toEqual(legs);
});

test('a file over 2 MB is refused unread', async () => {
  const file = { size: MAX_SHARE_BYTES + 1, bytes: jest.fn(), discard: jest.fn() };
  await expect(readShareFile(file)).rejects.toThrow('sharing.errors.tooLarge');
  expect(file.bytes).not.toHaveBeenCalled();
  expect(file.discard).toHaveBeenCalled();
});

test('what could not be received is not shared', () => {
  expect(() => writeShare({ ...legs, note: 'x'.repeat(MAX_SHARE_BYTES) }, 'link', '')).toThrow('tooLarge');
  expect(() => writeShare({ ...legs, items: [] }, 'link', '')).toThrow('unshareable');
});
