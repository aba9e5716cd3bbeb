import { getSeller } from '@fishing-permits/domain/api/sellers';
import type { Seller } from '@fishing-permits/domain/schemas/seller';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Fish from 'lucide-react-native/icons/fish';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/data/api-query';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Group } from '@/ui/group';
import { Icon } from '@/ui/icon';
import { Grid } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { QueryState } from '@/ui/states';
import { adminPage } from './admin-page';
import { RestoreNotice } from './restore-notice';

/** Each page's key is its path and the name of its words. */
const SECTIONS = [
  {
    title: 'selling',
    pages: [
      ['areas', MapIcon],
      ['sales', ReceiptText],
      ['issue', TicketPlus],
    ],
  },
  {
    title: 'following',
    pages: [
      ['dashboard', ChartColumn],
      ['catches', Fish],
      ['books', BookOpenCheck],
    ],
  },
  {
    title: 'association',
    pages: [
      ['members', Users],
      ['payouts', Landmark],
      ['settings', Settings],
      ['audit', ScrollText],
    ],
  },
] as const;

export const SellerHomeScreen = adminPage(function SellerHome({ orgId }) {
  const t = useWords('seller');
  const query = useApiQuery(getSeller, { params: { orgId } });
  return (
    <Screen
      title={query.data?.name ?? t('home')}
      width="page"
      backTo="/account"
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(seller) => (
          <>
            {seller.status === 'suspended' && <Banner tone="warning" message={t('suspended')} />}
            {seller.problemCount > 0 && (
              <Banner
                tone="warning"
                message={t('problems', { count: seller.problemCount })}
                action={{ label: t('show'), href: `/orgs/${orgId}/payouts` }}
              />
            )}
            <RestoreNotice seller={seller} />
            <Checklist seller={seller} />
            <Grid minWidth={300}>
              {SECTIONS.map(({ title, pages }) => (
                <Group key={title} title={t(`groups.${title}`)}>
                  {pages.map(([page, icon]) => (
                    <Row
                      key={page}
                      icon={icon}
                      title={t(`sellerPages.${page}`)}
                      href={`/orgs/${orgId}/${page}`}
                    />
                  ))}
                </Group>
              ))}
            </Grid>
          </>
        )}
      </QueryState>
    </Screen>
  );
});

/** Goes away once every step is done. */
function Checklist({ seller }: { seller: Seller }): ReactNode {
  const t = useWords('seller');
  const areas = `/orgs/${seller.id}/areas`;
  const area = seller.firstAreaId ? `${areas}/${seller.firstAreaId}` : areas;
  const steps = [
    { title: t('stepPayouts'), isDone: seller.takesPayments, href: `/orgs/${seller.id}/payouts` },
    { title: t('stepArea'), isDone: seller.firstAreaId !== null, href: `${areas}?add=1` },
    { title: t('stepProduct'), isDone: seller.hasProduct, href: area },
    { title: t('publish'), isDone: seller.hasPublished, href: area },
    {
      title: t('stepApproval'),
      isDone: seller.status !== 'applied',
      subtitle: t('stepApprovalNote'),
    },
  ];
  if (steps.every(({ isDone }) => isDone)) return null;
  return (
    <Group title={t('steps')}>
      {steps.map(({ isDone, title, ...toDo }) =>
        isDone ? (
          <Row
            key={title}
            title={title}
            value={t('done')}
            leading={<Icon of={CircleCheck} color="valid" />}
          />
        ) : (
          <Row key={title} title={title} leading={<Icon of={Circle} color="outline" />} {...toDo} />
        ),
      )}
    </Group>
  );
}
