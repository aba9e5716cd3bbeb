import { LANGUAGE_DETAILS } from '@fishing-permits/domain/languages';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Button } from '../button';
import { Card } from '../card';
import { Field } from '../field';
import { VStack } from '../layout';
import { Sheet } from '../sheet';
import { Text } from '../text';
import type { FieldWords } from './use-schema-form';

/** A field that two people changed. */
export interface Clash {
  path: string;
  /** Missing if the form has not shown the field. */
  words: FieldWords | undefined;
  saved: unknown;
  mine: unknown;
}

interface ConflictSheetProps {
  clashes: Clash[];
  settle: (keepsMine: boolean) => void;
  onClose: () => void;
}

function titleOf({ path, words }: Clash): string {
  const language = Object.entries(LANGUAGE_DETAILS).find(([code]) =>
    path.startsWith(`translations.${code}.`),
  );
  return [words?.label, language?.[1].name].filter(Boolean).join(' · ');
}

function inWords(clash: Clash, side: 'saved' | 'mine'): string | undefined {
  const value = clash[side] ?? null;
  return value === null ? undefined : clash.words?.show(value);
}

export function ConflictSheet({ clashes, settle, onClose }: ConflictSheetProps): ReactNode {
  const t = useWords('ui');
  const actions = (
    <>
      <Button label={t('keepMine')} onPress={() => settle(true)} />
      <Button variant="tinted" label={t('keepTheirs')} onPress={() => settle(false)} />
    </>
  );
  return (
    <Sheet title={t('conflictTitle')} actions={actions} onClose={onClose}>
      <Text variant="secondary">{t('conflictMessage')}</Text>
      {clashes.map(
        (clash) =>
          clash.words && (
            <Field key={clash.path} label={titleOf(clash)}>
              <Card>
                {(['saved', 'mine'] as const).map((side) => (
                  <VStack key={side} gap="xs">
                    <Text variant="caption">{t(`versions.${side}`)}</Text>
                    <Text selectable>{inWords(clash, side) || t('nothing')}</Text>
                  </VStack>
                ))}
              </Card>
            </Field>
          ),
      )}
    </Sheet>
  );
}
