import type { Message } from '@/src/types/core';

/** A failure that the user can understand and act on. Its message is shown as it stands. */
export class UserError extends Error {
  readonly detail: Message;

  constructor(key: string, values?: Message['values'], options?: ErrorOptions) {
    super(key, options);
    this.detail = { key, values };
  }
}

/** zod and react-hook-form carry errors as strings, so a message with values travels as JSON. */
export const packMessage = (message: Message): string => JSON.stringify(message);

export const unpackMessage = (text: string): Message =>
  text.startsWith('{') ? (JSON.parse(text) as Message) : { key: text };
