import type { License } from '@fishing-permits/domain/schemas/license';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import type { ProductLength, StartChoice } from '@fishing-permits/domain/validity';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useProductWords } from '@/features/area/product-words';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RadioList } from '@/ui/choices';
import { Chip, Chips } from '@/ui/chips';
import { FormText } from '@/ui/form/form-text';
import { VStack } from '@/ui/layout';
import { Select } from '@/ui/select';
import {
  type CheckoutForm,
  prefixOf,
  type Products,
  productWith,
  sharesStart,
} from './checkout-values';
import { ClosedNotice, CoveredNotice } from './notices';
import { coverOf, isRepeated, knownPeople, type Person } from './people';
import { StartFields } from './start-fields';
import { useOffers } from './use-offers';

export interface PersonProps {
  form: CheckoutForm;
  person: Person;
  people: Person[];
  products: Products;
  /** Those on this device. */
  licenses: License[];
  now: Date;
}

type NeededField = `${ReturnType<typeof prefixOf>}${'holderName' | 'answer'}` | 'email';

function hasSameLength(one: ProductLength, other: ProductLength): boolean {
  return (
    one.kind === other.kind &&
    one.durationHours === other.durationHours &&
    one.durationDays === other.durationDays
  );
}

function choosePermit({ form, person, people, products, now }: PersonProps, id: string): void {
  const chosen = productWith(products, id);
  const model = [person, ...people].find(({ product }) => sharesStart(product, chosen));
  form.setValue(`${prefixOf(person.index)}startDate`, model?.start.startDate ?? swedishDay(now));
  form.setValue(`${prefixOf(person.index)}productId`, id);
  form.clearErrors();
  // The address names the permit that a reload opens.
  if (person.index === 0) router.setParams({ productId: id });
}

function startsWith(one: Person, other: Person): boolean {
  return sharesStart(one.product, other.product) && one.start.startDate === other.start.startDate;
}

/** Those who start with the first person go on doing so. */
function chooseStart({ form, person, people }: PersonProps, change: Partial<StartChoice>): void {
  const party = person.index === 0 ? people.filter((each) => startsWith(each, person)) : [person];
  for (const { index, start } of party) {
    const { startDate, startHour } = { ...start, ...change };
    form.setValue(`${prefixOf(index)}startDate`, startDate, { shouldValidate: true });
    if (start.startHour === person.start.startHour)
      form.setValue(`${prefixOf(index)}startHour`, startHour);
  }
}

/** The return key skips what is optional. After the last field that must be filled in, it buys. */
function returnKey(
  { form, people }: PersonProps,
  from: string,
): { next?: NeededField; submits?: true } {
  const names: NeededField[] = people.flatMap(({ index, product }) => [
    `${prefixOf(index)}holderName` as const,
    ...(product.question ? [`${prefixOf(index)}answer` as const] : []),
  ]);
  if (form.getValues('email') !== undefined) names.push('email');
  const next = names[names.findIndex((name) => name === from) + 1];
  return next ? { next } : { submits: true };
}

function NameField(props: PersonProps): ReactNode {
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

function PermitField(props: PersonProps): ReactNode {
  const { person, products } = props;
  const t = useWords('checkout');
  const words = useProductWords();
  const Control = person.index === 0 ? RadioList : Select;
  return (
    <Control
      label={t('permit')}
      value={person.product.id}
      onChange={(id) => choosePermit(props, id)}
      options={products.map((each) => ({
        value: each.id,
        label: each.name,
        description: words.lengthUnlessNamed(each),
        detail: words.price(each.priceOre),
      }))}
    />
  );
}

function CompanionFields({ form, person: { index, line, product } }: PersonProps): ReactNode {
  const t = useWords('checkout');
  // There is always one empty field, until the product allows no more.
  const filled = line.companions.map(Boolean).lastIndexOf(true) + 1;
  return Array.from({ length: Math.min(filled + 1, product.maxCompanions) }, (_, at) => (
    <FormText
      key={at}
      form={form}
      name={`${prefixOf(index)}companions.${at}`}
      kind="name"
      autoComplete="off"
      label={t('companion', { number: at + 1, most: product.maxCompanions })}
    />
  ));
}

/** An added person starts with the first, so what they rarely need waits behind a button. */
export function PersonFields(props: PersonProps): ReactNode {
  const { form, person, people, products, now } = props;
  const { index, line, product, start, quote } = person;
  const t = useWords('checkout');
  const at = prefixOf(index);
  const offerFor = useOffers(person, people, now);
  const [isOpen, setIsOpen] = useState(index === 0);
  const isUsual =
    startsWith(person, people[0] ?? person) &&
    quote !== null &&
    offerFor(start).permitsLeft !== 0 &&
    !line.holderPhone &&
    !line.companions.some(Boolean);
  if (!isOpen && !isUsual) setIsOpen(true);

  return (
    <VStack gap="lg">
      <NameField {...props} />
      {(index === 0 || products.length > 1) && <PermitField {...props} />}
      {product.condition && <Banner title={t('condition')} message={product.condition} />}
      {isOpen && (
        <StartFields
          {...{ form, index, product, start, offerFor, now }}
          onStart={(change) => chooseStart(props, change)}
        />
      )}
      {isOpen && quote && <ClosedNotice product={product} quote={quote} />}
      {product.question && (
        <FormText
          form={form}
          name={`${at}answer`}
          label={product.question}
          hint={t('answerHint')}
          {...returnKey(props, `${at}answer`)}
        />
      )}
      {isOpen ? (
        <>
          <FormText
            form={form}
            name={`${at}holderPhone`}
            kind="phone"
            label={t('phone')}
            {...(index > 0 && { autoComplete: 'off' })}
          />
          <CompanionFields {...props} />
        </>
      ) : (
        <Button variant="plain" label={t('moreDetails')} onPress={() => setIsOpen(true)} />
      )}
    </VStack>
  );
}
