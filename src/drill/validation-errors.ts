import type { ZodError } from "zod";

/** The failure variant of a result. `errorMessage` is user-facing text. */
export interface ErrorResult {
  readonly errorMessage: string;
}

export function getFirstErrorMessage(error: ZodError): string {
  return error.issues[0]?.message ?? error.message;
}

/** Maps each top-level field name to its first error message. */
export function getFieldErrors(error: ZodError | undefined): Partial<Record<string, string>> {
  const fieldErrors: Partial<Record<string, string>> = {};
  for (const { path, message } of error?.issues ?? []) fieldErrors[String(path[0])] ??= message;
  return fieldErrors;
}
