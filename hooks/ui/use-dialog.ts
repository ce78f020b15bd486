import { create } from 'zustand';

export interface Choice<T extends string> {
  value: T;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

interface Question<T extends string> {
  title: string;
  message?: string;
  choices: Choice<T>[];
  cancelLabel?: string;
}

interface OpenDialog extends Question<string> {
  answer(value: string | null): void;
}

export const useDialog = create<OpenDialog | null>(() => null);

/** Resolves to the chosen value, or null when cancelled. */
export function ask<T extends string>(question: Question<T>): Promise<T | null> {
  useDialog.getState()?.answer(null);
  return new Promise((resolve) => {
    const answer = (value: string | null): void => {
      useDialog.setState(null, true);
      resolve(value as T | null);
    };
    useDialog.setState({ ...question, answer }, true);
  });
}

interface Confirmation extends Omit<Question<string>, 'choices'> {
  confirmLabel: string;
  destructive?: boolean;
}

export async function askToConfirm({
  confirmLabel,
  destructive,
  ...question
}: Confirmation): Promise<boolean> {
  const choice: Choice<'yes'> = {
    value: 'yes',
    label: confirmLabel,
    variant: destructive ? 'danger' : 'primary',
  };
  return (await ask({ ...question, choices: [choice] })) === 'yes';
}
