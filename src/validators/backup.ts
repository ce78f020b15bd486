import { z } from 'zod';
import { packMessage } from '@/src/utils/messages';

const PASSPHRASE_MIN_LENGTH = 8;

/** The passphrase for a new backup, or null for none. Spaces count, so nothing is trimmed. */
export const newBackupSchema = z
  .object({ encrypt: z.boolean(), passphrase: z.string(), repeated: z.string() })
  .refine(({ encrypt, passphrase }) => !encrypt || passphrase.length >= PASSPHRASE_MIN_LENGTH, {
    path: ['passphrase'],
    error: packMessage({ key: 'backup.passphraseShort', values: { min: PASSPHRASE_MIN_LENGTH } }),
  })
  .refine(({ encrypt, passphrase, repeated }) => !encrypt || passphrase === repeated, {
    path: ['repeated'],
    error: 'backup.passphraseDiffers',
  })
  .transform(({ encrypt, passphrase }) => (encrypt ? passphrase : null));

export const unlockSchema = z.object({ passphrase: z.string().min(1, 'validation.required') });
