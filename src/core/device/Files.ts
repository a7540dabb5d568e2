export interface PickedFile {
  /** In bytes, known before anything is read. */
  size: number;
  text(): Promise<string>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** A file that is written a part at a time, and then shared or discarded. */
export interface FileDraft {
  append(text: string): Promise<void>;
  share(): Promise<void>;
  discard(): void;
}

export interface Files {
  /** Opens the document picker. Resolves to null when it is cancelled. */
  pick(): Promise<PickedFile | null>;
  /** Opens the share sheet. Resolves the same whether or not the user goes through with it. */
  share(file: SharedFile): Promise<void>;
  /** Starts a file that may be too large to hold in memory. */
  draft(file: Omit<SharedFile, 'text'>): FileDraft;
}
