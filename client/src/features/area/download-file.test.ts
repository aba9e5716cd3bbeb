import { downloadUnlessStalled } from './download-file';

afterEach(() => jest.useRealTimers());

test('a slow download goes on, and one that stalls for ten seconds is given up', async () => {
  jest.useFakeTimers();
  let transfer;
  const shelf = { download: (_, options) => new Promise(() => (transfer = options)) };
  void downloadUnlessStalled(shelf, { url: 'http://localhost/a.pdf', mimeType: 'application/pdf' });

  for (const receivedBytes of [1, 2, 3]) {
    jest.advanceTimersByTime(9000);
    transfer.onProgress(receivedBytes);
  }
  expect(transfer.signal.aborted).toBe(false);
  jest.advanceTimersByTime(10_000);
  expect(transfer.signal.aborted).toBe(true);
});
