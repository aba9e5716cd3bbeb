import { warmUpProofs } from '@fishing-permits/domain/offline-proof';
import { readCode } from '@fishing-permits/domain/qr-code';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { syncNow } from '@/data/sync-status';
import { useStrings } from '@/i18n/use-strings';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Columns, VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useChosenOrg } from './chosen-org';
import { InspectorsLists } from './inspectors-lists';
import { strings } from './strings';
import { Viewfinder } from './viewfinder';

/** After a result the same phone is often still in front of the camera. */
const SAME_CODE_PAUSE_MS = 3000;

export function InspectScreen(): ReactNode {
  const t = useStrings(strings);
  const org = useChosenOrg();
  useEffect(warmUpProofs, []);
  return (
    <Screen tab title={t('inspect')} width="page" onRefresh={syncNow}>
      <Columns main={<CodeInput />} side={org && <InspectorsLists orgId={org.orgId} />} />
    </Screen>
  );
}

function CodeInput(): ReactNode {
  const t = useStrings(strings);
  const [typed, setTyped] = useState('');
  const [isUnreadable, setIsUnreadable] = useState(false);
  const latest = useRef({ code: '', isShowing: false, returnedMs: 0 });

  useFocusEffect(
    useCallback(() => {
      latest.current = { ...latest.current, isShowing: false, returnedMs: Date.now() };
    }, []),
  );

  function check(code: string): void {
    if (latest.current.isShowing) return;
    const isReadable = readCode(code) !== null;
    setIsUnreadable(!isReadable);
    if (!isReadable) return;
    latest.current = { ...latest.current, code, isShowing: true };
    setTyped('');
    router.push({ pathname: '/inspection/result', params: { code } });
  }

  function checkScan(code: string): void {
    const { code: before, returnedMs } = latest.current;
    if (code !== before || Date.now() - returnedMs > SAME_CODE_PAUSE_MS) check(code);
  }

  return (
    <VStack gap="lg">
      <Viewfinder onScan={checkScan} />
      {isUnreadable && (
        <Banner tone="danger" title={t('unreadable')} message={t('unreadableMessage')} />
      )}
      <TextField
        kind="digits"
        label={t('cardNumber')}
        placeholder="123 456 789"
        value={typed}
        onChange={setTyped}
        returnKeyType="done"
        onSubmitEditing={() => check(typed)}
      />
      <Button
        variant="tinted"
        label={t('check')}
        disabled={typed === ''}
        onPress={() => check(typed)}
      />
    </VStack>
  );
}
