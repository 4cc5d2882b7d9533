import type { Bytes } from '../bytes';
import { answerCalls } from '../worker-calls.web';

/** With neither part, the file is closed. */
export interface WriteStep {
  open?: [folder: string, name: string];
  append?: Bytes[];
}

interface SyncFile {
  write(bytes: Bytes): number;
  truncate(size: number): void;
  flush(): void;
  close(): void;
}

let file: SyncFile;

answerCalls(async ({ open, append }: WriteStep) => {
  if (open) {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(open[0]);
    const handle = await folder.getFileHandle(open[1], { create: true });
    file = await (
      handle as unknown as { createSyncAccessHandle(): Promise<SyncFile> }
    ).createSyncAccessHandle();
    file.truncate(0);
  } else if (append) {
    for (const piece of append) if (file.write(piece) !== piece.length) throw new Error('The disk is full');
  } else {
    file.flush();
    file.close();
  }
});
