import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireMember } from '@/features/shell/guards';
import { CheckResult } from './check-result';
import { useCheck } from './use-check';

/** The result for a license that was picked from a list. */
export function ResultScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return (
    <RequireMember>
      <Checking key={code} code={code} />
    </RequireMember>
  );
}

function Checking({ code }: { code: string }): ReactNode {
  return <CheckResult {...useCheck(code)} />;
}
