import type { TextFiles } from '@/services/text-files/text-files';

import { browserShareSheet } from './share-sheet';

function pickBrowserFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Downloads the file that a phone would share, and picks one with the browser's file dialog. */
export const browserTextFiles: TextFiles = {
  shareFile: browserShareSheet.shareText,
  async pickFile(maxBytes) {
    const file = await pickBrowserFile();
    if (!file) return { status: 'cancelled' };
    return file.size > maxBytes ? { status: 'tooLarge' } : { status: 'picked', text: await file.text() };
  },
};
