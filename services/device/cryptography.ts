export interface Cryptography {
  /** Returns a random lowercase UUID. */
  createId(): string;
  /** Returns the lowercase hexadecimal SHA-256 of `text` encoded as UTF-8. */
  hashText(text: string): Promise<string>;
}
