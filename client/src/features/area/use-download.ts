import type { AreaFile } from '@fishing-permits/domain/schemas/area';
import { useEffect, useSyncExternalStore } from 'react';
import { BehaviorSubject } from 'rxjs';
import { mediaUrl } from '@/data/api';
import type { RemoteFile } from '@/platform/files.types';
import { downloadUnlessStalled } from './download-file';
import { noteDownload, shelf } from './downloads';

type DownloadState =
  | { step: 'absent' | 'kept' | 'failed' }
  | { step: 'downloading'; receivedBytes: number; cancel: () => void };

const ABSENT: DownloadState = { step: 'absent' };

/**
 * Downloads are kept by address, outside any screen, so that they go on while the user looks
 * around.
 */
const states$ = new BehaviorSubject<Record<string, DownloadState>>({});

function setState({ url }: RemoteFile, state: DownloadState): void {
  states$.next({ ...states$.value, [url]: state });
}

function subscribe(onChange: () => void): () => void {
  const subscription = states$.subscribe(onChange);
  return () => subscription.unsubscribe();
}

async function lookOnShelf(file: RemoteFile): Promise<void> {
  const isKept = await shelf.has(file).catch(() => false);
  if (states$.value[file.url]?.step !== 'downloading')
    setState(file, isKept ? { step: 'kept' } : ABSENT);
}

async function download(file: RemoteFile): Promise<void> {
  if (states$.value[file.url]?.step === 'downloading') return;
  const controller = new AbortController();
  let isCancelled = false;
  const cancel = (): void => {
    isCancelled = true;
    controller.abort();
  };
  const report = (receivedBytes: number): void =>
    setState(file, { step: 'downloading', receivedBytes, cancel });

  report(0);
  try {
    await downloadUnlessStalled(shelf, file, controller, report);
    setState(file, { step: 'kept' });
  } catch {
    setState(file, isCancelled ? ABSENT : { step: 'failed' });
  }
}

interface Download {
  state: DownloadState;
  start: () => void;
  open: () => Promise<void>;
  remove: () => Promise<void>;
}

export function useDownload(areaFile: AreaFile): Download {
  const { url: path, mimeType, title } = areaFile;
  const url = mediaUrl(path);
  const file = { url, mimeType };
  const state = useSyncExternalStore(subscribe, () => states$.value[url] ?? ABSENT);
  useEffect(() => void lookOnShelf({ url, mimeType }), [url, mimeType]);
  const isHeld = state.step === 'downloading' || state.step === 'kept';
  useEffect(() => {
    if (isHeld) noteDownload(areaFile).catch(() => {});
  }, [isHeld, areaFile]);

  return {
    state,
    start: () => void download(file),
    // A browser that is short of space may have dropped the copy meanwhile.
    open: () => shelf.open(file, title).finally(() => lookOnShelf(file)),
    remove: () => shelf.remove(file).finally(() => lookOnShelf(file)),
  };
}
