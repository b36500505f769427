export interface ClipboardService {
  copyText(text: string): Promise<void>;
  /** Marks the clip as sensitive, so that the system's clipboard preview hides it. */
  copySensitiveText(text: string): Promise<void>;
}
