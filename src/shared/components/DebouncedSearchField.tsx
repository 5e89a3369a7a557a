import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SEARCH_QUERY_LENGTH } from '../../../common/api';
import { collapseWhitespace } from '../../../common/text';
import { sizes, spacing } from '../constants/theme';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { SearchField } from './SearchField';

interface DebouncedSearchFieldProps {
  placeholder: string;
  autoFocus?: boolean;
  /** Receives the trimmed text after a pause in typing. */
  onSearch(searchText: string): void;
}

/** Owns its text, so that a keystroke does not re-render the list below. */
export function DebouncedSearchField({
  placeholder,
  autoFocus,
  onSearch,
}: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(collapseWhitespace(text));

  useEffect(() => onSearch(searchText), [onSearch, searchText]);

  return (
    <View style={styles.field}>
      <SearchField
        autoFocus={autoFocus}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xs },
});
