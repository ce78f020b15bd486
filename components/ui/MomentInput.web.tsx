import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import type { MomentInputProps } from '@/src/types/moment-input';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function MomentInput({ label, mode, value, latest, onChange }: MomentInputProps): ReactElement {
  // A year passes through 0002 and 0020 while it is typed; only a usable date is handed on.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={draft ?? format(value, PATTERNS[mode])}
      max={latest && format(latest, PATTERNS[mode])}
      onChange={({ target }) => {
        const picked = parse(target.value, PATTERNS[mode], value);
        const usable = isValid(picked) && picked.getFullYear() >= 1970 && !target.validity.rangeOverflow;
        setDraft(usable ? null : target.value);
        if (usable) onChange(picked);
      }}
      onBlur={() => setDraft(null)}
      className="min-h-touch w-full min-w-0 rounded-xl border-2 border-field-border bg-card px-3 font-regular text-[16px] text-body"
      style={{ colorScheme: useColorScheme() === 'dark' ? 'dark' : 'light' }}
    />
  );
}
