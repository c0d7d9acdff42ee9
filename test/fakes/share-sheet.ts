import type { SharedImage, SharedPdf, SharedText, ShareResult, ShareSheet } from '@/services/share-sheet/share-sheet';

type FakeShareSheet = ShareSheet & {
  texts: SharedText[];
  pdfs: SharedPdf[];
  images: SharedImage[];
  isFailing: boolean;
};

export function createFakeShareSheet(): FakeShareSheet {
  function recordShare<Content>(history: Content[], content: Content): ShareResult {
    if (shareSheet.isFailing) return { status: 'failed' };
    history.push(content);
    return { status: 'presented' };
  }
  const shareSheet: FakeShareSheet = {
    hasNativeMargins: false,
    texts: [],
    pdfs: [],
    images: [],
    isFailing: false,
    shareText: async (content) => recordShare(shareSheet.texts, content),
    sharePdf: async (content) => recordShare(shareSheet.pdfs, content),
    shareImage: async (content) => recordShare(shareSheet.images, content),
  };
  return shareSheet;
}
