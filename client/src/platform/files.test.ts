import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { serveFiles } from '@test/files';
import { openShelf, saveFile } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a saved file goes to the share sheet under a safe name, and replaces the last one', async () => {
  const bytes = new TextEncoder().encode('kort;pris');
  await saveFile({ fileName: 'Törn 1/2 #3.csv', mimeType: 'text/csv', bytes });
  const shared = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(shared.name).toBe('Törn-1-2-3.csv');
  expect(await shared.text()).toBe('kort;pris');

  await saveFile({ fileName: 'kvitto.pdf', mimeType: 'application/pdf', bytes });
  expect(shared.exists).toBe(false);
});

test('a download that no app can show goes to the share sheet', async () => {
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValueOnce(false);
  serveFiles();
  const shelf = openShelf('downloads');
  const file = { url: 'http://localhost/djup.pdf', mimeType: 'application/pdf' };
  await shelf.download(file, { signal: new AbortController().signal, onProgress() {} });
  await shelf.open(file, 'Djupkarta');
  expect(shareAsync).toHaveBeenLastCalledWith(await shelf.localPath(file), {
    mimeType: 'application/pdf',
    dialogTitle: 'Djupkarta',
  });
});

test('a page that comes in place of a file is not kept', async () => {
  serveFiles(() => '<!doctype html><h1>Campsite Wi-Fi</h1>');
  const shelf = openShelf('downloads');
  const file = { url: 'http://localhost/karta.pdf', mimeType: 'application/pdf' };
  const options = { signal: new AbortController().signal, onProgress() {} };
  await expect(shelf.download(file, options)).rejects.toThrow('did not answer with');
  expect(await shelf.has(file)).toBe(false);
});
