import type { SharedText, ShareResult } from '../share-sheet/share-sheet';

export type PickedText = { status: 'picked'; text: string } | { status: 'cancelled' | 'tooLarge' | 'failed' };

/** Plain-text files that leave or enter the app. Neither method rejects. */
export type TextFiles = {
  /** Opens the share sheet with `text` as a `.txt` file that is named after `title`. */
  shareFile(content: SharedText): Promise<ShareResult>;
  /** Opens the system file picker. A file above `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<PickedText>;
};
