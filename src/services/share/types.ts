// The system's share sheet. Dismissing it is not an error.

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface ShareService {
  message(text: string): Promise<void>;
  file(file: TextFile): Promise<void>;
  /** Prints the page to A4 and shares it under `name`, which ends in .pdf. */
  pdf(name: string, html: string): Promise<void>;
}
