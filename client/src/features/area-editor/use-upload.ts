import { Refusal } from '@fishing-permits/domain/api/refusal';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { useServerChange } from '@/data/api-query';
import { type PickedFile, pickFiles } from '@/platform/pick-files';

interface Upload {
  /** Opens the file picker. */
  pick: () => void;
  isPending: boolean;
  error: Error | null;
}

/** Hands each picked file to `send` in turn. One that is too large is refused before it travels. */
export function useUpload(
  types: string[],
  send: (file: PickedFile) => Promise<unknown>,
  { multiple = false } = {},
): Upload {
  const sending = useServerChange(async (file: PickedFile) => {
    if (file.content.size > UPLOAD_LIMITS.bytes) throw new Refusal('file_too_large');
    await send(file);
  });
  async function pickAndSend(): Promise<void> {
    for (const file of await pickFiles(types, multiple)) await sending.mutateAsync(file);
  }
  // A failure is shown through `error`.
  return {
    pick: () => void pickAndSend().catch(() => {}),
    isPending: sending.isPending,
    error: sending.error,
  };
}
