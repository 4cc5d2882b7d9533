export interface Notice {
  id: string;
  itemId: string;
  title: string;
  body: string;
  at: Date;
}

/** `askable`: not allowed, but the system would still show its question. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface Notifier {
  /** False in a browser, which notifies only while the page is open. */
  worksWhileClosed: boolean;
  permission(): Promise<Permission>;
  ask(): Promise<Permission>;
  /** Makes these the only pending ones. One of `passed` that the system has yet to show is left to arrive. */
  schedule(notices: readonly Notice[], passed: readonly Pick<Notice, 'id' | 'at'>[]): Promise<void>;
  /** Also reports the tap that started the app. Returns the way to stop. */
  onTap(open: (itemId: string) => void): () => void;
}
