/**
 * An expected failure. `message` is technical; `userMessage` is shown on screen and says what
 * happened and what to do next.
 */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : fallbackMessage;
}
