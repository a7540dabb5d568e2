import type { FileDraft } from './device/Files';
import { Observable } from './Observable';

/** After working this long, an export lets the app handle touches and readings. */
const SLICE_MS = 12;

export interface FilePart {
  text: string;
  /** How much of the file is done after this part, from 0 to 1. */
  progress: number;
}

/** Joins as many parts as can be made in one slice of time. */
function takeSlice(parts: Iterator<FilePart>): FilePart & { done: boolean } {
  const end = performance.now() + SLICE_MS;
  let text = '';
  for (let part = parts.next(); !part.done; part = parts.next()) {
    text += part.value.text;
    if (performance.now() >= end) return { text, progress: part.value.progress, done: false };
  }
  return { text, progress: 1, done: true };
}

/** Writes and shares a large file, without holding it in memory or blocking the app. */
export class FileExport {
  readonly state = new Observable({ progress: 0, ended: false });
  private cancelled = false;

  cancel(): void {
    this.cancelled = true;
  }

  /** A file that is cancelled, or can't be written, is deleted and not shared. */
  async run(draft: FileDraft, parts: Iterator<FilePart>): Promise<void> {
    let complete = false;
    try {
      complete = await this.write(draft, parts);
    } finally {
      this.state.set({ progress: complete ? 1 : this.state.get().progress, ended: true });
      if (!complete) draft.discard();
    }
    if (complete) await draft.share();
  }

  private async write(draft: FileDraft, parts: Iterator<FilePart>): Promise<boolean> {
    for (;;) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      if (this.cancelled) return false;
      const { text, progress, done } = takeSlice(parts);
      await draft.append(text);
      if (done) return true;
      this.state.set({ progress, ended: false });
    }
  }
}
