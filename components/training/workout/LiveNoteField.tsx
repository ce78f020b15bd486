import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import { translateFieldError } from '@/src/i18n/i18n';
import { noteField } from '@/src/validators/fields';

interface LiveNoteFieldProps {
  label: string;
  stored: string | null;
  onStore: (note: string | null) => unknown;
  autoFocus?: boolean;
}

/** A note that is stored with every keystroke. */
export function LiveNoteField({ stored, onStore, ...field }: LiveNoteFieldProps): ReactElement {
  const [text, setText] = useState(stored ?? '');
  const change = (typed: string): void => {
    setText(typed);
    const note = noteField.safeParse(typed);
    if (note.success) onStore(note.data);
  };
  const error = translateFieldError(noteField.safeParse(text).error?.issues[0]?.message);
  return <TextField multiline value={text} onChangeText={change} error={error} {...field} />;
}
