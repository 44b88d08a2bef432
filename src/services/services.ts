import type { MailServer } from "@/drill/mail-server";
import type { FileHandle } from "@/drill/song-file";

/** The app's platform dependencies. The entry point creates and injects them. */
export interface Services {
  readonly storage: Storage;
  readonly files: FileService;
  readonly printer: Printer;
  readonly mail: MailService;
  readonly clipboard: { readText(): Promise<string> };
  readonly haptics: { triggerImpact(): void };
  generateId(): string;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Calls `listener` after another app instance writes. Returns an unsubscribe function. */
  addChangeListener?(listener: () => void): () => void;
}

export interface FileService {
  /** Resolves to null if the user cancels the picker. */
  pickFile(): Promise<FileHandle | null>;
  /** Resolves to the file's URI. */
  writeTempFile(name: string, text: string): Promise<string>;
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
}

export interface Printer {
  /** True if the HTML must set its margins with an `@page` rule. */
  readonly needsPageMargins: boolean;
  /** Resolves to the file's URI. */
  createPdf(html: string, name: string): Promise<string>;
  printHtml(html: string): Promise<void>;
}

export type MailResult = "sent" | "unavailable" | "cancelled";

interface Mailer {
  compose(uri: string): Promise<MailResult>;
}

export interface MailRequest {
  /** If set, the message is sent over SMTP. Otherwise the device's mail composer opens. */
  readonly server?: MailServer;
  readonly subject: string;
  /** Receives a user-facing `errorMessage` before `compose` resolves to "unavailable". */
  onFailure(errorMessage: string): void;
}

/** Secure storage for the SMTP password. */
export interface Secrets {
  readPassword(): Promise<string | null>;
  writePassword(password: string): Promise<void>;
  deletePassword(): Promise<void>;
}

export interface MailService {
  createMailer(request: MailRequest): Mailer;
  /** Defined only if the build has sockets, and therefore supports SMTP. */
  readonly secrets?: Secrets;
  /** Defined only if the platform cannot attach files. Opens a draft with no attachment. */
  openDraft?(subject: string): void;
}

/** An error whose `message` is user-facing text. */
export class ServiceError extends Error {}
