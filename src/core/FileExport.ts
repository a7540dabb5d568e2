import type { FileDraft } from './device/Files';
import { Observable } from './Observable';

/** After working this long, an export lets the app handle touches and readings. */
const SLICE_MS = 12;

export interface FilePart {
  text: string;
  /** How much of the file is done after this part, from 0 to 1. */
  progress: number;
}

/** Writes and shares a large file, without holding it in memory or blocking the app. */
export class FileExport {
  readonly state = new Observable({ progress: 0, ended: false });
  private cancelled = false;

  cancel(): void {
    this.cancelled = true;
  }

  /** A file that is cancelled, or can't be written, is deleted and not shared. */
  async run(draft: FileDraft, parts: Iterable<FilePart>): Promise<void> {
    let complete = false;
    try {
      complete = await this.write(draft, parts);
    } finally {
      this.state.set({ progress: complete ? 1 : this.state.get().progress, ended: true });
      if (!complete) draft.discard();
    }
    if (complete) await draft.share();
  }

  private async write(draft: FileDraft, parts: Iterable<FilePart>): Promise<boolean> {
    let pending = '';
    let sliceStart = performance.now();
    for (const { text, progress } of parts) {
      pending += text;
      if (performance.now() - sliceStart < SLICE_MS) continue;
      await draft.append(pending);
      pending = '';
      this.state.set({ progress, ended: false });
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      if (this.cancelled) return false;
      sliceStart = performance.now();
    }
    await draft.append(pending);
    return true;
  }
}
