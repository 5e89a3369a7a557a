import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends Pick<
  InputBoxProps,
  'autoFocus' | 'maxLength'
> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      {...props}
      aria-label={props.placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            isPlain
            icon="close-circle"
            color="textMuted"
            accessibilityLabel={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
