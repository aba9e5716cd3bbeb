import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { type ChoiceProps, RadioList } from './choices';
import { type FieldProps, PickerField } from './field';
import { Sheet } from './sheet';

/** One of many options, chosen in a sheet. For a handful, a radio list is quicker. */
export function Select<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps & { placeholder?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...field}
        shown={chosen?.label}
        icon={ChevronsUpDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <RadioList
            label={field.label}
            hideLabel
            options={options}
            value={value}
            onChange={(next) => {
              setIsOpen(false);
              onChange(next);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
