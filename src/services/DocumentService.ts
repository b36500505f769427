export interface TextDocument {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Reads and writes UTF-8 files through the system file picker. */
export interface DocumentService {
  /** Returns false when the user cancels. */
  saveTextDocument(document: TextDocument): Promise<boolean>;
  /** Returns null when the user cancels. Rejects with `fileTooLarge` past `maxByteCount`. */
  openTextDocument(maxByteCount: number): Promise<string | null>;
}
