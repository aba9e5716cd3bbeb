import type { ReactNode } from 'react';
import { Group } from './group';
import { Row } from './row';

type Words = string | false | null | undefined;

/** Labels with their values. A fact that lacks either is left out. */
export function Facts({ facts }: { facts: [label: Words, value: Words][] }): ReactNode {
  return (
    <Group>
      {facts.map(([title, value]) =>
        title && value ? <Row key={title} title={title} value={value} /> : null,
      )}
    </Group>
  );
}
