import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { scalable } from '@/platform/text-size';
import { IconButton } from './button';
import { useFieldStyles } from './field';
import { Icon } from './icon';
import { themedStyles, useColors } from './theme';
import { space, typeScale } from './tokens';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
}: SearchFieldProps): ReactNode {
  const t = useWords('ui');
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon of={Search} size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.value, fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          label={t('clear')}
          icon={CircleX}
          color="secondaryText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: 50,
    paddingLeft: space.md,
    backgroundColor: colors.fill,
    borderColor: colors.fill,
  },
  input: { fontSize: scalable(typeScale.body.points), paddingHorizontal: space.sm },
}));
