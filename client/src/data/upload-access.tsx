/** The uploads of a seller who is not approved, or is suspended, are served only with a session. */
import { type ReactNode, useEffect, useState } from 'react';
import { PictureHeaders } from '@/ui/picture';
import { readToken } from './account/session-state';
import { mediaUrl } from './http/server-address';

type Headers = Record<string, string> | undefined;

function headersFor(address: string, token: string | null): Headers {
  const isUpload = address.startsWith(mediaUrl('/media/uploads/'));
  return token && isUpload ? { authorization: `Bearer ${token}` } : undefined;
}

export async function uploadHeaders(address: string): Promise<Headers> {
  return headersFor(address, await readToken());
}

/** The pictures within are fetched with the session. */
export function WithPrivatePictures({ children }: { children: ReactNode }): ReactNode {
  const [headersOf, setHeadersOf] = useState<(address: string) => Headers>();
  useEffect(() => {
    void readToken().then((token) =>
      setHeadersOf(() => (address: string) => headersFor(address, token)),
    );
  }, []);
  return headersOf && <PictureHeaders value={headersOf}>{children}</PictureHeaders>;
}
