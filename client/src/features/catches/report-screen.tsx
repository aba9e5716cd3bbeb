import { deleteCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { reportableDays } from '@fishing-permits/domain/catch-reports';
import type { License } from '@fishing-permits/domain/schemas/license';
import { useLocalSearchParams } from 'expo-router';
import FishOff from 'lucide-react-native/icons/fish-off';
import { type ReactNode, useEffect, useState } from 'react';
import { type OwnCatchReport, useCatchReports } from '@/data/catch-reports';
import { useLicense } from '@/data/licenses';
import { discardWrite, queueWrite } from '@/data/outbox';
import { RequireSignIn } from '@/features/shell/guards';
import { useDescribeError } from '@/i18n/describe-error';
import { useWords } from '@/i18n/use-words';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-bar';
import { Empty, Loading } from '@/ui/states';
import { useToast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { ReportFields, SaveReportButton } from './report-fields';
import { useReportForm } from './use-report-form';

/** A license that is on the device needs no session, since it may be a guest's. */
export function ReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (useLicense(id) !== null) return <LoadedReport />;
  return (
    <RequireSignIn>
      <LoadedReport />
    </RequireSignIn>
  );
}

function LoadedReport(): ReactNode {
  const t = useWords('catches');
  const { id, reportId } = useLocalSearchParams<{ id: string; reportId?: string }>();
  const license = useLicense(id);
  const reports = useCatchReports();
  const now = useNow();
  const days = license ? reportableDays(license, now) : [];
  const lastDay = days.at(-1);

  if (license && reports && lastDay) {
    return (
      <ReportEditor
        {...{ license, days, lastDay }}
        report={reports.find((each) => each.id === reportId)}
      />
    );
  }
  return (
    <Screen title={t('report')} backTo="/licenses">
      {license === undefined || !reports ? (
        <Loading />
      ) : (
        <Empty
          icon={FishOff}
          title={t(license ? 'notBegun' : 'missing')}
          action={{ label: t('toLicenses'), href: '/licenses' }}
        />
      )}
    </Screen>
  );
}

interface ReportEditorProps {
  license: License;
  report: OwnCatchReport | undefined;
  days: string[];
  lastDay: string;
}

function ReportEditor({ license, report, days, lastDay }: ReportEditorProps): ReactNode {
  const t = useWords('catches');
  const describe = useDescribeError();
  const confirm = useConfirm();
  const toast = useToast();
  const { form, isSaved } = useReportForm(report ?? { licenseId: license.id, date: lastDay });
  const [isGone, setIsGone] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const backTo = `/licenses/${license.id}`;
  const isDone = isSaved || isGone;
  const unsent = report?.unsent;

  useLeaveGuard(form.hasUnsavedChanges && !isDone);
  useEffect(() => {
    if (isDone) goBack(backTo);
  }, [isDone, backTo]);

  const leaveAfter = (change: Promise<void>): void =>
    void change.then(() => setIsGone(true), setFailure);

  async function remove(id: string): Promise<void> {
    const question = {
      title: t('deleteQuestion'),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (await confirm(question))
      leaveAfter(queueWrite(deleteCatchReport, { params: { id } }).then(() => toast(t('deleted'))));
  }

  return (
    <Screen
      title={t('report')}
      subtitle={license.snapshot.area.name}
      backTo={backTo}
      actions={<SaveReportButton form={form} />}
    >
      {unsent?.refusal && (
        <Banner
          tone="danger"
          title={t('notAccepted')}
          message={describe(new Refusal(unsent.refusal))}
          action={{ label: t('discard'), onPress: () => leaveAfter(discardWrite(unsent.key)) }}
        />
      )}
      <ReportFields form={form} license={license} days={days} />
      <ErrorBanner error={failure} />
      {report && (
        <Button variant="danger" label={t('delete')} onPress={() => void remove(report.id)} />
      )}
    </Screen>
  );
}
