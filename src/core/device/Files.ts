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

export interface Files {
  /** Opens the document picker. Resolves to null when it is cancelled. */
  pick(): Promise<PickedFile | null>;
  /** Opens the share sheet. Resolves the same whether or not the user goes through with it. */
  share(file: SharedFile): Promise<void>;
}
