import { cpSync } from 'node:fs';
import fc from 'fast-check';
import type { NodeDevice } from '@/scripts/support/node-device';
import { startArchive } from '@/services/transfer/backup/archive';
import { writeLastBackup } from '@/services/transfer/backup/device-settings';
import { sweepPhotos } from '@/services/transfer/backup/photo-sweep';
import { needsPassphrase } from '@/services/transfer/backup/restore';
import { UserError } from '@/src/utils/messages';
import {
  aDevice,
  aFolder,
  aUsedDevice,
  backUp,
  CHEAP_KEY,
  contentsOf,
  report,
  restore,
} from '../../support/backup';

const HEADER_BYTES = 68;

let target: Awaited<ReturnType<typeof aDevice>>;
let before: string;
beforeEach(async () => {
  target = await aUsedDevice(2);
  before = await contentsOf(target);
});

async function expectRefusal(bytes: Uint8Array, reason: RegExp, passphrase: string | null = null) {
  const error = await restore(target, bytes, { passphrase }).catch((error) => error);
  expect(error).toBeInstanceOf(UserError);
  expect(error.detail.key).toMatch(reason);
  expect(await contentsOf(target)).toBe(before);
}

function chunksOf(backup: Buffer) {
  const chunks: Buffer[] = [];
  for (let at = HEADER_BYTES; at < backup.length; at += chunks.at(-1)!.length) {
    chunks.push(backup.subarray(at, at + 4 + backup.readUInt32BE(at)));
  }
  return chunks;
}

/** A well-formed file around any contents. */
async function packed(...parts: (Uint8Array | string)[]) {
  const pieces: Uint8Array[] = [];
  const lock = { cryptography: target.cryptography, passphrase: null, report };
  const archive = await startArchive((bytes) => pieces.push(bytes), lock, CHEAP_KEY);
  for (const part of [...parts, '']) {
    await archive.write(Buffer.from(part));
    await archive.endPart();
  }
  return Buffer.concat(pieces);
}

async function databaseAfter(statements: string) {
  const { db, sqlite } = await aUsedDevice(1);
  await db.write((tx) => writeLastBackup(tx, 1));
  return sqlite.exec(statements).serialize();
}

describe.each([null, 'a passphrase'])('with passphrase %p', (passphrase) => {
  test('a mangled file is refused', async () => {
    const backup = await backUp(await aUsedDevice(1), passphrase);
    const last = backup.length - 1;
    // The header and the photos are a tiny share of the file.
    const place = fc.oneof(fc.nat(150), fc.nat(last), fc.integer({ min: last - 1300, max: last }));
    const mangled = fc.oneof(
      fc
        .tuple(place, fc.integer({ min: 1, max: 255 }))
        .map(([at, bits]) => Buffer.from(backup).fill(backup[at]! ^ bits, at, at + 1)),
      place.map((at) => backup.subarray(0, at)),
      place.map((at) => Buffer.concat([backup.subarray(0, at), backup.subarray(at + 1)])),
      fc.uint8Array({ minLength: 1 }).map((tail) => Buffer.concat([backup, tail])),
    );
    await fc.assert(
      fc.asyncProperty(mangled, (bytes) =>
        expectRefusal(bytes, /damaged|notABackup|newer|wrongPassphrase/, passphrase),
      ),
      { seed: 11, numRuns: 60 },
    );
  });

  test('whole chunks cannot be cut off, swapped or taken from another backup', async () => {
    const source = await aUsedDevice(1);
    const [backup, other] = [await backUp(source, passphrase), await backUp(source, passphrase)];
    const [chunks, foreign] = [chunksOf(backup), chunksOf(other)];
    const refuses = (changed: Buffer[]) =>
      expectRefusal(Buffer.concat([backup.subarray(0, HEADER_BYTES), ...changed]), /damaged/, passphrase);
    for (let at = 2; at < chunks.length; at++) {
      await refuses(chunks.slice(0, at));
      await refuses(chunks.with(at, chunks[at - 1]!).with(at - 1, chunks[at]!));
      await refuses(chunks.with(at, foreign[at]!));
    }
  });
});

test('a wrong or missing passphrase is named as such', async () => {
  const backup = await backUp(await aUsedDevice(1), 'right one');
  await expectRefusal(backup, /wrongPassphrase/, 'wrong one');
  await expectRefusal(backup, /wrongPassphrase/);
});

test('other files, newer formats and newer databases are told apart', async () => {
  await expectRefusal(Buffer.from('Date,Exercise\n'), /notABackup/);
  await expectRefusal((await backUp(await aDevice())).fill(2, 11, 12), /newer/);
  await expectRefusal(await packed(await databaseAfter('pragma user_version = 999')), /newer/);
  await expectRefusal(await packed('not a database'), /unusable/);
  await expectRefusal(await packed(''), /damaged/);
});

test('a file past the limit is refused unread', async () => {
  const stream = jest.fn();
  await expect(needsPassphrase({ size: 2 ** 31 + 1, stream })).rejects.toThrow('tooLarge');
  expect(stream).not.toHaveBeenCalled();
});

test.each([
  'drop table weigh_ins',
  'alter table sets add column extra',
  'create trigger extra after insert on sets begin delete from sessions; end',
  'pragma foreign_keys = off; delete from sessions',
])('a database is refused after: %s', async (statement) => {
  await expectRefusal(await packed(await databaseAfter(statement)), /damaged/);
});

test.each(['../outside.jpg', 'photos/../gym-log.db', '/photos/1.jpg', 'photos/%2e%2e/1.jpg'])(
  'the photo path %s is refused in a row and in the file',
  async (path) => {
    await expectRefusal(
      await packed(await databaseAfter(`update session_photos set file_path = '${path}'`)),
      /photoPath/,
    );
    await expectRefusal(await packed(await databaseAfter(''), path, 'bytes'), /photoPath/);
  },
);

/** Calls `beforeStep` ahead of everything that a restore does to a file or to the staged database. */
function watched(device: NodeDevice, beforeStep: () => void): NodeDevice {
  const watch = <T extends object>(adapter: T, ...names: (keyof T)[]): T => {
    const wrap =
      (name: keyof T) =>
      (...args: unknown[]) => {
        beforeStep();
        return (adapter[name] as (...args: unknown[]) => unknown)(...args);
      };
    return { ...adapter, ...Object.fromEntries(names.map((name) => [name, wrap(name)])) };
  };
  return {
    ...watch(device, 'copyDatabase'),
    files: watch(device.files, 'write', 'read', 'list', 'remove'),
    stageDatabase(name) {
      const scratch = watch(device.stageDatabase(name), 'append', 'open', 'discard');
      return { ...scratch, open: async () => watch(await scratch.open(), 'query', 'exec', 'close') };
    },
  };
}

test('an app that dies at any step starts with all the old data or all the new', async () => {
  const source = await aUsedDevice(1);
  const [backup, after] = [await backUp(source), await contentsOf(source)];
  const disks: string[] = [];
  const keepDisk = () => cpSync(target.folder, disks[disks.push(aFolder()) - 1]!, { recursive: true });
  await restore(watched(target, keepDisk), backup);
  let outcomes = '';
  for (const disk of disks) {
    const restarted = await aDevice(disk);
    await sweepPhotos(restarted);
    outcomes += { [before]: 'o', [after]: 'n' }[await contentsOf(restarted)] ?? '?';
    restarted.sqlite.close();
  }
  expect(outcomes).toMatch(/^o{20,}n{3,}$/);
});

test('a restore that meets a full disk at any step changes nothing, or succeeds and says so', async () => {
  const source = await aUsedDevice(1);
  const [backup, after, earlier] = [await backUp(source), await contentsOf(source), await backUp(target)];
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  let refusals = 0;
  for (let failing = 0, step = 1; failing < step; failing++) {
    step = 0;
    const full = watched(target, () => {
      if (step++ === failing) throw new Error('disk full');
    });
    const restored = await restore(full, backup).catch(() => false);
    if (restored) await sweepPhotos(target);
    expect(await contentsOf(target)).toBe(restored ? after : before);
    if (restored) await restore(target, earlier);
    else refusals++;
  }
  expect(refusals).toBeGreaterThan(20);
  warn.mockRestore();
});
