import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Button } from './button';
import { Calendar, type CalendarProps } from './calendar';
import { type FieldProps, PickerField } from './field';
import { Sheet } from './sheet';

export interface DateFieldProps extends CalendarProps, FieldProps {
  placeholder?: string;
  /** Lets the reader leave the date empty again. */
  onClear?: () => void;
}

export function DateField({
  hint,
  error,
  placeholder,
  onClear,
  ...calendar
}: DateFieldProps): ReactNode {
  const t = useWords('ui');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { label, value, onChange } = calendar;
  const closeAnd = (change?: () => void): void => {
    setIsOpen(false);
    change?.();
  };
  return (
    <>
      <PickerField
        {...{ label, hint, error, placeholder }}
        shown={value ? format.date(value) : undefined}
        icon={CalendarDays}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => closeAnd()}
          actions={
            onClear &&
            value && <Button label={t('clear')} variant="plain" onPress={() => closeAnd(onClear)} />
          }
        >
          <Calendar {...calendar} onChange={(day) => closeAnd(() => onChange(day))} />
        </Sheet>
      )}
    </>
  );
}
