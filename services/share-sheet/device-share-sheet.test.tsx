import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceShareSheet } from './device-share-sheet';

const mockFiles = new Map<string, unknown>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments: string[]) {
    const uri = segments.join('/');
    return {
      uri,
      create: () => mockFiles.set(uri, ''),
      write: (content, { encoding }) => mockFiles.set(uri, { content, encoding }),
      move: async (destination) => mockFiles.set(destination.uri, { movedFrom: uri }),
    };
  },
}));

const pdf = { title: 'Easter plan', html: '<p>Ham</p>' };
const image = { title: 'Easter plan', view: { current: null } };

beforeEach(() => {
  mockFiles.clear();
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///print/1.pdf', numberOfPages: 1 });
  jest.mocked(captureRef).mockResolvedValue('cGl4ZWxz');
});

it('prints on Letter paper', async () => {
  await deviceShareSheet.sharePdf(pdf);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: pdf.html, width: 612, height: 792 }));
});

it('applies the page margins itself only on iOS', () => {
  expect(deviceShareSheet.hasNativeMargins).toBe(Platform.OS === 'ios');
});

it('shares the printed file under the name of its title', async () => {
  await deviceShareSheet.sharePdf(pdf);
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect([uri, mockFiles.get(uri)]).toEqual(['file:///cache/Easter-plan.pdf', { movedFrom: 'file:///print/1.pdf' }]);
});

it('shares the captured image under the name of its title', async () => {
  await deviceShareSheet.shareImage(image);
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect([uri, mockFiles.get(uri)]).toEqual([
    'file:///cache/Easter-plan.png',
    { content: 'cGl4ZWxz', encoding: 'base64' },
  ]);
});

it('reports a failed print', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('Disk full'));
  expect(await deviceShareSheet.sharePdf(pdf)).toEqual({ status: 'failed' });
});

it('reports a failed capture', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('No view'));
  expect(await deviceShareSheet.shareImage(image)).toEqual({ status: 'failed' });
});
