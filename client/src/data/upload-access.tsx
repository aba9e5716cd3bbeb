/** The uploads of a seller who is not approved, or is suspended, are served only to its team and its holders. */
import { type ReactNode, useEffect, useState } from 'react';
import { serverNow } from '@/platform/clock';
import { PictureHeaders } from '@/ui/picture';
import { readToken } from './account/session-state';
import { readOrderToken } from './guest/order-state';
import { mediaUrl } from './http/server-address';
import { areas, guestOrders } from './store/tables';

type Headers = Record<string, string> | undefined;

function headersFor(address: string, token: string | null): Headers {
  const isUpload = address.startsWith(mediaUrl('/media/uploads/'));
  return token && isUpload ? { authorization: `Bearer ${token}` } : undefined;
}

/** The token of a guest's order that has a license for the water whose photo or file this is. */
async function guestTokenFor(address: string): Promise<string | null> {
  for (const { id, value } of await guestOrders.find()) {
    for (const { areaId, status, validTo } of value.licenses) {
      if (status !== 'paid' || Date.parse(validTo) <= serverNow().getTime()) continue;
      const { photos = [], files = [] } = (await areas.get(areaId))?.value ?? {};
      if ([...photos, ...files].some(({ url }) => mediaUrl(url) === address))
        return readOrderToken(id);
    }
  }
  return null;
}

export async function uploadHeaders(address: string): Promise<Headers> {
  return headersFor(address, (await guestTokenFor(address)) ?? (await readToken()));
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
