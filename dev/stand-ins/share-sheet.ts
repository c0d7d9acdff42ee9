import { toShareResult, type ShareSheet } from '@/services/share-sheet/share-sheet';

async function downloadFile(url: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** Desktop browsers have no share sheet, so the preview downloads what a phone would share. */
export const browserShareSheet: ShareSheet = {
  shareText: ({ title, text }) =>
    toShareResult(downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, `${title}.txt`)),
  shareFile: ({ title, uri, format }) => toShareResult(downloadFile(uri, `${title}.${format}`)),
};
