import type { SharedFile, SharedText, ShareResult, ShareSheet } from '@/services/share-sheet/share-sheet';

export type FakeShareSheet = ShareSheet & { texts: SharedText[]; files: SharedFile[]; isFailing: boolean };

export function createFakeShareSheet(): FakeShareSheet {
  function recordShare<Content>(history: Content[], content: Content): ShareResult {
    if (shareSheet.isFailing) return { status: 'failed' };
    history.push(content);
    return { status: 'presented' };
  }
  const shareSheet: FakeShareSheet = {
    texts: [],
    files: [],
    isFailing: false,
    shareText: async (content) => recordShare(shareSheet.texts, content),
    shareFile: async (content) => recordShare(shareSheet.files, content),
  };
  return shareSheet;
}
