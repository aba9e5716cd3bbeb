import type { Area } from '@fishing-permits/domain/schemas/area';
import type { License } from '@fishing-permits/domain/schemas/license';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { daysCovered } from '@fishing-permits/domain/validity';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceValue } from '@/data/device-value';
import { useLicenses } from '@/data/licenses';
import { unfinishedPayment } from '@/data/unfinished-payment';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/states';
import { ReportFields, SaveReportButton } from './report-fields';
import { useIsDue } from './use-is-due';
import { useReportForm } from './use-report-form';

/** A saved form stays this long, so that a double tap cannot reach the next form's button. */
const LINGER_MS = 600;

/** The oldest first, and undefined until they are read. None is asked for in the middle of a payment. */
function useOwed(area: Area): License[] | undefined {
  const licenses = useLicenses();
  const isDue = useIsDue();
  const isPaying = useDeviceValue(unfinishedPayment)?.areaId === area.id;
  if (area.catchReporting !== 'required' || isPaying) return [];
  return (
    isDue &&
    licenses
      ?.filter((license) => license.areaId === area.id && isDue(license, 'required'))
      .sort((a, b) => a.validTo.localeCompare(b.validTo))
  );
}

/** Asks for each report that the area requires and lacks, and then shows the checkout inside it. */
export function ReportFirst({ area, children }: { area: Area; children: ReactNode }): ReactNode {
  const owed = useOwed(area);
  const [asked, setAsked] = useState<License>();
  const [hasBegun, setHasBegun] = useState(false);
  if (!asked && owed?.[0]) setAsked(owed[0]);
  if (!asked && owed?.length === 0 && !hasBegun) setHasBegun(true);

  const others = owed?.filter(({ id }) => id !== asked?.id) ?? [];
  const isAnswered = asked !== undefined && others.length === owed?.length;
  useEffect(() => {
    const timer = isAnswered ? setTimeout(() => setAsked(undefined), LINGER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isAnswered]);

  if (!asked && !hasBegun) return <Loading />;
  // A report can fall due during checkout, which is then hidden and keeps what was typed.
  return (
    <>
      {asked && <OwedReport key={asked.id} license={asked} count={others.length + 1} />}
      {hasBegun && <View style={asked ? styles.hidden : styles.fill}>{children}</View>}
    </>
  );
}

function OwedReport({ license, count }: { license: License; count: number }): ReactNode {
  const t = useWords('catches');
  const { form } = useReportForm({ licenseId: license.id, date: swedishDay(license.validFrom) });
  return (
    <Screen
      title={t('first')}
      subtitle={t('firstMessage', { count })}
      backTo={`/areas/${license.areaId}`}
      actions={<SaveReportButton form={form} />}
    >
      <ReportFields form={form} license={license} days={daysCovered(license)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
