import { warmUpProofs } from '@fishing-permits/domain/offline-proof';
import { readCode } from '@fishing-permits/domain/qr-code';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { syncNow } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Layer } from '@/ui/layer';
import { Columns, VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { CheckResult } from './check-result';
import { useChosenOrg } from './chosen-org';
import { InspectorsLists } from './inspectors-lists';
import { useCheck } from './use-check';
import { Viewfinder } from './viewfinder';

/** After a result the same phone is often still in front of the camera. */
const SAME_CODE_PAUSE_MS = 3000;

export function InspectScreen(): ReactNode {
  const t = useWords('inspection');
  const org = useChosenOrg();
  useEffect(warmUpProofs, []);
  return (
    <Screen tab title={t('inspect')} width="page" onRefresh={syncNow}>
      <Columns main={<CodeInput />} side={org && <InspectorsLists orgId={org.orgId} />} />
    </Screen>
  );
}

function CodeInput(): ReactNode {
  const t = useWords('inspection');
  const [typed, setTyped] = useState('');
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [shown, setShown] = useState<string>();
  const latest = useRef({ code: '', isShowing: false, returnedMs: 0 });

  const scanNext = useCallback(() => {
    latest.current = { ...latest.current, isShowing: false, returnedMs: Date.now() };
    setShown(undefined);
  }, []);
  // A verdict that was left behind must not be taken for the next person's.
  useFocusEffect(useCallback(() => scanNext, [scanNext]));

  function check(code: string): void {
    if (latest.current.isShowing) return;
    const isReadable = readCode(code) !== null;
    setIsUnreadable(!isReadable);
    if (!isReadable) return;
    latest.current = { ...latest.current, code, isShowing: true };
    Keyboard.dismiss();
    setTyped('');
    setShown(code);
  }

  function checkScan(code: string): void {
    const { code: before, returnedMs } = latest.current;
    if (code !== before || Date.now() - returnedMs > SAME_CODE_PAUSE_MS) check(code);
  }

  return (
    <VStack gap="lg">
      <Viewfinder isPaused={shown !== undefined} onScan={checkScan} />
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
      {shown !== undefined && <ResultLayer code={shown} onClose={scanNext} />}
    </VStack>
  );
}

/** Laid over the scanner, since navigating to it takes longer than the check itself. */
function ResultLayer({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  const t = useWords('inspection');
  const progress = useCheck(code);
  if (!progress) return null;
  return (
    <Layer title={t('result')} onClose={onClose}>
      <CheckResult {...progress} onClose={onClose} />
    </Layer>
  );
}
