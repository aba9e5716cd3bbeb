import type { License } from '@fishing-permits/domain/schemas/license';
import type { ProductLength } from '@fishing-permits/domain/validity';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Chip, Chips } from '@/ui/chips';
import { FormText } from '@/ui/form/form-text';
import { VStack } from '@/ui/layout';
import { prefixOf } from './checkout-values';
import { CoveredNotice } from './notices';
import { coverOf, isRepeated, knownPeople } from './people';
import { choosePermit, type PersonProps, returnKey } from './person-edits';

function hasSameLength(one: ProductLength, other: ProductLength): boolean {
  return (
    one.kind === other.kind &&
    one.durationHours === other.durationHours &&
    one.durationDays === other.durationDays
  );
}

/** With the people bought for before, and a warning about someone who needs no permit. */
export function NameField(props: PersonProps): ReactNode {
  const { form, person, people, products, licenses } = props;
  const t = useWords('checkout');
  const at = prefixOf(person.index);
  const isFirst = person.index === 0;
  // The first name is filled in beforehand, and one tap should replace it.
  const known = knownPeople(licenses, people, isFirst ? '' : person.key);
  const cover = coverOf(person, licenses);

  function pick({ holderName, holderPhone, answer, areaId, productId }: License): void {
    form.setValue(`${at}holderName`, holderName, { shouldValidate: true });
    form.setValue(`${at}holderPhone`, holderPhone);
    form.setValue(`${at}answer`, areaId === person.product.areaId ? answer : null);
    // A child gets the child's permit again, if it lasts as long as the party's.
    const last = products.find(({ id }) => id === productId);
    if (!isFirst && last && hasSameLength(last, person.product)) choosePermit(props, last.id);
  }

  return (
    <VStack gap="xs">
      <FormText
        form={form}
        name={`${at}holderName`}
        kind="name"
        {...(isFirst
          ? { label: t('name'), hint: t('nameHint'), autoFocus: person.key === '' }
          : { label: t('otherName', { number: person.index + 1 }), autoComplete: 'off' })}
        {...returnKey(props, `${at}holderName`)}
      />
      {known.length > 0 && (
        <Chips label={t('known')} scroll>
          {known.map((license) => (
            <Chip
              key={license.id}
              icon={UserRound}
              label={license.holderName}
              onPress={() => pick(license)}
            />
          ))}
        </Chips>
      )}
      {cover && <CoveredNotice name={person.line.holderName} license={cover} />}
      {isRepeated(person, people) && (
        <Banner tone="warning" message={t('repeated', { name: person.line.holderName })} />
      )}
    </VStack>
  );
}
