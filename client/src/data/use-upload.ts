import { Refusal } from '@fishing-permits/domain/api/refusal';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { useState } from 'react';
import type { PickedFile } from '@/platform/pick-files';
import { useServerChange } from './api-query';

export interface Upload {
  /** Opens the picker. */
  pick: () => void;
  isPending: boolean;
  /** Why a file could not be picked or sent. */
  error: unknown;
}

/** Hands each picked file to `send` in turn. One that is too large is refused before it travels. */
export function useUpload(
  pick: () => Promise<PickedFile[]>,
  send: (file: PickedFile) => Promise<unknown>,
): Upload {
  const [error, setError] = useState<unknown>(null);
  const sending = useServerChange(async (file: PickedFile) => {
    if (file.content.size > UPLOAD_LIMITS.bytes) throw new Refusal('file_too_large');
    await send(file);
  });
  async function pickAndSend(): Promise<void> {
    setError(null);
    for (const file of await pick()) await sending.mutateAsync(file);
  }
  return { pick: () => void pickAndSend().catch(setError), isPending: sending.isPending, error };
}
