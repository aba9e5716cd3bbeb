import { listAuditEvents } from '@fishing-permits/domain/api/sellers';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useApiPages } from '@/data/api-query';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { PagedGroup } from '@/ui/long-group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { adminPage } from './admin-page';

const joined = (parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');

export const AuditScreen = adminPage(function Audit({ orgId }) {
  const t = useWords('audit');
  const format = useFormat();
  const params = { orgId };
  const pages = useApiPages(listAuditEvents, { params, query: {} }, ({ next }) =>
    next ? { params, query: { after: next } } : null,
  );
  return (
    <Screen title={t('sellerPages.audit')} backTo={`/orgs/${orgId}`} onRefresh={pages.refetch}>
      <PagedGroup
        query={pages}
        empty={<Empty icon={ScrollText} title={t('empty')} message={t('emptyMessage')} />}
      >
        {({ events }) =>
          events.map(({ id, action, subject, note, actorName, happenedAt }) => (
            <Row
              key={id}
              title={joined([t(`actions.${action}`), subject])}
              subtitle={joined([format.dateTime(happenedAt), actorName, note])}
            />
          ))
        }
      </PagedGroup>
    </Screen>
  );
});
