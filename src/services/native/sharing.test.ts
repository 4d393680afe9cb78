import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../types';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const receipt: SharedFile = {
  fileName: 'receipt.txt',
  mimeType: 'text/plain',
  content: 'Paid ₱974.00',
  encoding: 'utf8',
};
const receiptFile = new File(Paths.cache, 'shared', receipt.fileName);

test('shares a file with the given content', async () => {
  await sharing.shareFile(receipt);

  expect(await receiptFile.text()).toBe('Paid ₱974.00');
  expect(shareAsync).toHaveBeenLastCalledWith(receiptFile.uri, {
    mimeType: 'text/plain',
  });
});

test('decodes base64 content', async () => {
  await sharing.shareFile({ ...receipt, content: 'UVI=', encoding: 'base64' });

  expect(await receiptFile.text()).toBe('QR');
});

test('deletes the previously shared file', async () => {
  await sharing.shareFile(receipt);
  await sharing.shareFile({ ...receipt, fileName: 'certificate.txt' });

  expect(receiptFile.exists).toBe(false);
});

test('rejects when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('in progress'));

  await expect(sharing.shareFile(receipt)).rejects.toThrow('in progress');
});
