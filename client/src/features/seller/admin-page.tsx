import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { RequireAdmin } from '@/features/shell/guards';

export interface AdminPageProps {
  orgId: string;
  /** The route's own id, on a page about one area or license. */
  id: string;
}

/** Makes the screen of a route under `/orgs/[orgId]` that only that seller's admins may see. */
export function adminPage(Page: ComponentType<AdminPageProps>): () => ReactNode {
  return function AdminPage() {
    const { orgId, id = '' } = useLocalSearchParams<{ orgId: string; id?: string }>();
    return (
      <RequireAdmin>
        <Page key={orgId + id} orgId={orgId} id={id} />
      </RequireAdmin>
    );
  };
}
