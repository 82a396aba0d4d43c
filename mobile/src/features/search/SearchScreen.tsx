import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useRecords } from '../../store/hooks';
import { warmUpSearchCache } from '../../store/search/taskSearch';
import { commonStrings } from '../../strings/common';
import { searchStrings } from '../../strings/search';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { contentColumn, sizes, spacing } from '../../ui/theme';
import { HistoryLoader } from '../history/HistoryLoader';
import { SearchResults } from './SearchResults';

type FieldProps = { query: string; onChange: (query: string) => void };

function SearchField({ query, onChange }: FieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        autoFocus
        variant="round"
        label={searchStrings.field}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon={X} label={searchStrings.clear} onPress={clearQuery} />
        </View>
      )}
    </View>
  );
}

export function SearchScreen(): ReactNode {
  const records = useRecords((state) => state);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  useEffect(() => warmUpSearchCache(records), [records]);

  return (
    <Screen title={commonStrings.search}>
      <View style={styles.header}>
        <SearchField query={query} onChange={setQuery} />
        <HistoryLoader />
      </View>
      <SearchResults query={deferredQuery.trim()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  field: { justifyContent: 'center' },
  input: { paddingEnd: sizes.control },
  clearButton: { position: 'absolute', end: spacing.xs },
});
