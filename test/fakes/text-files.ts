import type { SharedText } from '@/services/share-sheet/share-sheet';
import type { PickedText, TextFiles } from '@/services/text-files/text-files';

type FakeTextFiles = TextFiles & { sharedFiles: SharedText[]; pickResult: PickedText };

export function createFakeTextFiles(): FakeTextFiles {
  const textFiles: FakeTextFiles = {
    sharedFiles: [],
    pickResult: { status: 'cancelled' },
    async shareFile(content) {
      textFiles.sharedFiles.push(content);
      return { status: 'presented' };
    },
    pickFile: async () => textFiles.pickResult,
  };
  return textFiles;
}
