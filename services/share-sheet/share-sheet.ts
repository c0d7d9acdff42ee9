import type { RefObject } from 'react';
import type { View } from 'react-native';

/** `presented` also covers a sheet that the user dismissed, because Android does not report that. */
export type ShareResult = { status: 'presented' } | { status: 'failed' };

export type SharedText = { title: string; text: string };

export type SharedPdf = { title: string; html: string };

/** `view` is mounted with `collapsable={false}`, and is captured at its full size. */
export type SharedImage = { title: string; view: RefObject<View | null> };

/** The system share sheet. A file is named after its `title`. No method rejects. */
export type ShareSheet = {
  /** Whether `sharePdf` applies the page margins itself, instead of reading them from an `@page` rule. */
  hasNativeMargins: boolean;
  shareText(content: SharedText): Promise<ShareResult>;
  sharePdf(content: SharedPdf): Promise<ShareResult>;
  shareImage(content: SharedImage): Promise<ShareResult>;
};

export function toShareResult(presentation: Promise<unknown>): Promise<ShareResult> {
  return presentation.then(
    () => ({ status: 'presented' }),
    () => ({ status: 'failed' })
  );
}

/** The letters and digits of `title`, with hyphens between words, which every file system accepts. */
export function toFileName(title: string, extension: string): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Ovenbell'];
  return `${words.join('-')}.${extension}`;
}
