/** Values that a screen interpolates into the message for an error code. */
export type ErrorDetails = Record<string, string | number>;

/** An expected failure. Screens translate `code`; `message` is for developers. */
export class AppError<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}
