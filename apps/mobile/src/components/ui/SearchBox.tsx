import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchBoxProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search field whose `label` is also its placeholder. */
export function SearchBox(props: SearchBoxProps) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      variant="plain"
      color="textTertiary"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      icon="magnify"
      isLabelHidden
      placeholder={props.label}
      maxLength={100}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
