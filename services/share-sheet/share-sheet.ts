/** `presented` also covers a sheet that the user dismissed, because Android does not report that. */
export type ShareResult = { status: 'presented' } | { status: 'failed' };

export type SharedText = { title: string; text: string };

export type SharedFile = {
  title: string;
  /** A local `file://` URI. */
  uri: string;
  format: 'pdf' | 'png';
};

/** The system share sheet. Neither method rejects. */
export type ShareSheet = {
  shareText(content: SharedText): Promise<ShareResult>;
  shareFile(content: SharedFile): Promise<ShareResult>;
};

export function toShareResult(presentation: Promise<unknown>): Promise<ShareResult> {
  return presentation.then(
    () => ({ status: 'presented' }),
    () => ({ status: 'failed' })
  );
}
