import { HOLD_MINUTES } from '@fishing-permits/domain/checkout-time';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import { addDays, swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import {
  type Period,
  permitPeriod,
  type StartChoice,
  startDateRange,
} from '@fishing-permits/domain/validity';
import type { ReactNode } from 'react';
import { usePeriodWords } from '@/i18n/period-words';
import { useWords } from '@/i18n/use-words';
import { RadioList } from '@/ui/choices';
import { Chip, Chips } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { useField } from '@/ui/form/use-field';
import { VStack } from '@/ui/layout';
import { Select } from '@/ui/select';
import { type CheckoutForm, prefixOf } from './checkout-values';
import type { Offer } from './use-offers';

const HOURS_AFTER_MIDNIGHT = Array.from({ length: 23 }, (_, index) => index + 1);

interface StartFieldsProps {
  form: CheckoutForm;
  index: number;
  onStart: (start: Partial<StartChoice>) => void;
  product: PermitProduct;
  start: StartChoice;
  offerFor: (start: StartChoice) => Offer;
  now: Date;
}

/** The seasons that can be bought now, each with a start date that stands for it. */
function seasonsOnSale(product: PermitProduct, now: Date): (Period & { startDate: string })[] {
  const { first, last } = startDateRange(now);
  const seasons = [];
  for (let startDate = first; startDate <= last;) {
    const period = permitPeriod(product, { startDate }, now);
    if (!period || swedishDay(period.validFrom) > last) break;
    seasons.push({ ...period, startDate });
    startDate = swedishDay(period.validTo);
  }
  return seasons;
}

function HourField({ form, index, start, onStart, now }: StartFieldsProps): ReactNode {
  const t = useWords('checkout');
  const { error } = useField({ form, name: `${prefixOf(index)}startHour` });
  const onChange = (startHour: number | null): void => onStart({ startHour });
  const hours = HOURS_AFTER_MIDNIGHT.filter((hour) => swedishInstant(start.startDate, hour) > now);
  const options = [
    { value: null, label: start.startDate === swedishDay(now) ? t('atOnce') : '00:00' },
    ...hours.map((hour) => ({ value: hour, label: `${String(hour).padStart(2, '0')}:00` })),
  ];
  return (
    <Select label={t('startHour')} value={start.startHour} {...{ options, onChange, error }} />
  );
}

export function StartFields(props: StartFieldsProps): ReactNode {
  const { form, index, product, start, onStart, offerFor, now } = props;
  const t = useWords('checkout');
  const refusals = useWords('refusals');
  const periodWords = usePeriodWords();
  const { error } = useField({ form, name: `${prefixOf(index)}startDate` });
  const onChange = (startDate: string): void => onStart({ startDate });

  const { quote, permitsLeft, isHeld } = offerFor(start);
  const noneLeft = isHeld ? refusals('held', { minutes: HOLD_MINUTES }) : t('soldOutHere');
  const soldOut = permitsLeft === 0 ? noneLeft : undefined;
  const notes = {
    error: error ?? (quote ? soldOut : t('closedHere')),
    hint: permitsLeft ? t('permitsLeft', { count: permitsLeft }) : undefined,
    onChange,
  };

  if (product.kind === 'season') {
    const seasons = seasonsOnSale(product, now);
    const options = seasons.map((season) => ({
      value: season.startDate,
      label: periodWords(season).whole,
    }));
    const chosen = seasons.find(({ validTo }) => validTo === quote?.period.validTo);
    return <RadioList label={t('season')} options={options} value={chosen?.startDate} {...notes} />;
  }

  function describeDay(startDate: string): { disabled?: boolean; note?: string } {
    const offer = offerFor({ ...start, startDate });
    if (!offer.quote) return { disabled: true, note: t('closedDay') };
    if (offer.permitsLeft === null) return {};
    if (offer.isHeld) return { note: t('heldDay') };
    if (offer.permitsLeft === 0) return { disabled: true, note: t('fullDay') };
    return { note: t('leftDay', { count: offer.permitsLeft }) };
  }

  const { first, last } = startDateRange(now);
  const nearDays = [
    { label: t('today'), day: first },
    { label: t('tomorrow'), day: addDays(first, 1) },
  ].filter(({ day }) => !describeDay(day).disabled);
  return (
    <>
      <VStack gap="xs">
        <DateField
          label={t('startDate')}
          value={start.startDate}
          min={first}
          max={last}
          describeDay={describeDay}
          {...notes}
        />
        {nearDays.length > 0 && (
          <Chips label={t('startDate')}>
            {nearDays.map(({ label, day }) => (
              <Chip
                key={day}
                label={label}
                selected={day === start.startDate}
                onPress={() => onChange(day)}
              />
            ))}
          </Chips>
        )}
      </VStack>
      {product.buyerChoosesHour && <HourField {...props} />}
    </>
  );
}
