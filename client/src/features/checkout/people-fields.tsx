import { MAX_ORDER_LINES } from '@fishing-permits/domain/api/checkout';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { VStack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { emptyLine } from './draft';
import type { PersonProps } from './person-edits';
import { PersonFields } from './person-fields';

/** Everyone in the order. The first is laid out as if there could be no others. */
export function PeopleFields(props: Omit<PersonProps, 'person'>): ReactNode {
  const { form, people } = props;
  const t = useWords('checkout');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'others' });
  const [first] = people;
  if (!first) return null;

  const add = (): void =>
    append(
      { ...emptyLine(first.product.id, first.start.startDate), ...first.start },
      { focusName: `others.${fields.length}.holderName` },
    );

  return (
    <VStack gap="lg">
      <PersonFields {...props} person={first} />
      {fields.map(({ id }, at) => {
        const person = people[at + 1];
        return (
          person && (
            <Card key={id}>
              <PersonFields {...props} person={person} onRemove={() => remove(at)} />
            </Card>
          )
        );
      })}
      {people.length < MAX_ORDER_LINES ? (
        <Button variant="tinted" icon={UserRoundPlus} label={t('addPerson')} onPress={add} />
      ) : (
        <Text variant="secondary" centered>
          {t('mostPeople', { most: MAX_ORDER_LINES })}
        </Text>
      )}
    </VStack>
  );
}
