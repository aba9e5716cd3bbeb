import { getPassOptions } from '@fishing-permits/domain/api/passes';
import { space } from '@fishing-permits/domain/tokens';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/data/api-query';
import { useProductWords } from '@/features/area/product-words';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { RadioList } from '@/ui/choices';
import { FormText } from '@/ui/form/form-text';
import { HStack, VStack } from '@/ui/layout';
import { Select } from '@/ui/select';
import { prefixOf } from './checkout-values';
import { NameField } from './name-field';
import { ClosedNotice } from './notices';
import { choosePermit, chooseStart, type PersonProps, returnKey, startsWith } from './person-edits';
import { StartFields } from './start-fields';
import { useOffers } from './use-offers';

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
export function PersonFields({
  onRemove,
  ...props
}: PersonProps & { onRemove?: () => void }): ReactNode {
  const { form, person, people, products, now } = props;
  const { index, line, product, start, quote } = person;
  const t = useWords('checkout');
  const at = prefixOf(index);
  const offerFor = useOffers(person, people, now);
  const getsSms = useApiQuery(getPassOptions, {}).data?.sms && product.priceOre > 0;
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
      {isOpen && (
        <>
          <FormText
            form={form}
            name={`${at}holderPhone`}
            kind="phone"
            label={t('phone')}
            hint={getsSms ? t('smsHint') : undefined}
            {...(index > 0 && { autoComplete: 'off' })}
          />
          <CompanionFields {...props} />
        </>
      )}
      {onRemove && (
        <HStack justify={isOpen ? 'flex-end' : 'space-between'} style={styles.footer} wrap>
          {!isOpen && (
            <Button variant="plain" label={t('moreDetails')} onPress={() => setIsOpen(true)} />
          )}
          <IconButton
            label={t('removePerson', { number: index + 1 })}
            icon={Trash}
            color="secondaryText"
            onPress={onRemove}
          />
        </HStack>
      )}
    </VStack>
  );
}

// The buttons' own padding makes up the card's.
const styles = StyleSheet.create({
  footer: { marginVertical: -space.md, marginLeft: -space.lg, marginRight: -space.sm },
});
