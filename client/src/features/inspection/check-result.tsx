import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { LIMITS } from '@fishing-permits/domain/schemas/fields';
import { verdictWarnings } from '@fishing-permits/domain/verdict-warnings';
import CheckIcon from 'lucide-react-native/icons/check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useStoredArea } from '@/data/catalogue';
import { deviceValue, useDeviceValue } from '@/data/device-value';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { clockErrorMs } from '@/platform/clock';
import { askForLocation, useLocation } from '@/platform/location';
import { Afterwards } from '@/ui/afterwards';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Switch } from '@/ui/choices';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-bar';
import { Loading } from '@/ui/states';
import { TextField } from '@/ui/text-field';
import type { Check } from './check-code';
import { EarlierChecks, LicenseFacts } from './checked-license';
import { useChosenOrg } from './chosen-org';
import { useCacheAge } from './inspectors-lists';
import { logsEveryCheck } from './logs';
import type { Progress } from './use-check';
import { useLog } from './use-log';
import { VerdictPanel } from './verdict-panel';

const TOLERATED_SKEW_MINUTES = 5;
const logsPosition = deviceValue('log-position', false);

interface Exit {
  /** Given when the result is in a layer, and not a route. */
  onClose?: () => void;
}

const leaveRoute = (): void => goBack('/inspect');

export function CheckResult({ check, failure, onClose }: Progress & Exit): ReactNode {
  const t = useWords('inspection');
  const org = useChosenOrg();
  if (check && org)
    return <Result check={check} orgId={check.license?.orgId ?? org.orgId} onClose={onClose} />;
  return (
    <Screen
      compact
      title={t('result')}
      backTo="/inspect"
      onClose={onClose}
      actions={<ScanNextButton onClose={onClose} />}
    >
      {failure ? <ErrorBanner error={failure} /> : <Loading />}
    </Screen>
  );
}

function ScanNextButton({ onClose }: Exit): ReactNode {
  const t = useWords('inspection');
  return <Button icon={ScanLine} label={t('scanNext')} onPress={onClose ?? leaveRoute} />;
}

function Result({ check, orgId, onClose }: Exit & { check: Check; orgId: string }): ReactNode {
  const t = useWords('inspection');
  const format = useFormat();
  const { code, cardNumber, result, license, judgedAt, wasOffline, overturned } = check;
  const area = useStoredArea(license?.areaId ?? '') ?? undefined;
  const cacheAge = useCacheAge(orgId);
  const minutes = Math.round(Math.abs(clockErrorMs()) / 60_000);
  const { position } = useLocation();
  const withPosition = useDeviceValue(logsPosition);
  const logsEvery = useDeviceValue(logsEveryCheck);
  const [note, setNote] = useState('');
  const [isLeaving, setIsLeaving] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const logsOnLeaving = logsEvery || note.trim() !== '';
  const { id, isLogged, log } = useLog(
    { orgId, code, result, wasOffline, checkedAt: judgedAt, note, ...(withPosition && position) },
    logsOnLeaving,
  );

  // Leaving is done in an effect, so that a slow write cannot close the next person's result.
  const leave = useEffectEvent(onClose ?? leaveRoute);
  useEffect(() => {
    if (isLeaving && isLogged) leave();
  }, [isLeaving, isLogged]);

  function startLog({ thenLeave }: { thenLeave: boolean }): void {
    setFailure(null);
    setIsLeaving(thenLeave);
    log().catch((error: unknown) => {
      setFailure(error);
      setIsLeaving(false);
    });
  }

  function choosePosition(isWanted: boolean): void {
    if (isWanted) askForLocation();
    logsPosition.set(isWanted).catch(setFailure);
  }

  const actions = (
    <>
      {/* Beside the buttons, since the verdict may have been scrolled out of sight. */}
      {overturned && (
        <Banner
          tone="warning"
          message={t('overturned', {
            before: t(`results.${overturned}`),
            result: t(`results.${result}`),
          })}
        />
      )}
      <ErrorBanner error={failure} />
      {!logsEvery && (
        <Button
          variant="tinted"
          icon={isLogged ? CheckIcon : undefined}
          label={t(isLogged ? 'logged' : 'logCheck')}
          disabled={isLogged}
          onPress={() => startLog({ thenLeave: false })}
        />
      )}
      {isLeaving || (logsOnLeaving && !isLogged) ? (
        <Button
          icon={ScanLine}
          label={t('logAndScanNext')}
          busy={isLeaving}
          onPress={() => startLog({ thenLeave: true })}
        />
      ) : (
        <ScanNextButton onClose={onClose} />
      )}
    </>
  );
  return (
    <Screen compact title={t('result')} backTo="/inspect" onClose={onClose} actions={actions}>
      <VerdictPanel check={check} />
      {verdictWarnings(check, { area, position, now: new Date(judgedAt) }).map((warning) => (
        <Banner key={warning} tone="warning" message={t(`warnings.${warning}`)} />
      ))}
      {wasOffline && minutes >= TOLERATED_SKEW_MINUTES && (
        <Banner tone="warning" message={t('clockWrong', { minutes })} />
      )}
      <Afterwards>
        {license && <LicenseFacts license={license} area={area} />}
        <Group>
          <Row title={t('cardNumber')} value={formatCardNumber(cardNumber)} />
          <Row title={t('judgedAt')} value={format.dateTime(judgedAt)} />
          {wasOffline && <Row title={t('offlineList')} value={cacheAge} />}
        </Group>
        {license && <EarlierChecks license={license} exceptId={id} />}
        {!isLogged && (
          <>
            <Group title={t('forTheLog')}>
              <Switch
                label={t('withPosition')}
                description={withPosition && !position ? t('noPosition') : undefined}
                value={withPosition}
                onChange={choosePosition}
              />
            </Group>
            <TextField label={t('note')} value={note} onChange={setNote} maxLength={LIMITS.line} />
          </>
        )}
      </Afterwards>
    </Screen>
  );
}
