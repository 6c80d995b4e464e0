import { MAX_QUERY_LENGTH, searchCatalog } from '@kakou/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { MessageView } from '../../../components/MessageView';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { PlaceList } from '../../../components/PlaceList';
import { ResultCount } from '../../../components/ResultCount';
import { ScrollBody } from '../../../components/ScrollBody';
import { StackScreen } from '../../../components/StackScreen';
import { TextField } from '../../../components/TextField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCatalogIndex } from '../../../hooks/useStores';
import { SPACING } from '../../../styles/tokens';
import { formatCount } from '../../../utils/formatNumbers';
import { SearchSuggestions } from '../components/SearchSuggestions';

export function SearchScreen() {
  const catalogIndex = useCatalogIndex();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const places = useMemo(() => searchCatalog(catalogIndex, query), [catalogIndex, query]);
  const hasNoMatch = query !== '' && places.length === 0;
  useAnnouncement(hasNoMatch && 'Nothing found');

  const clearButton = text !== '' && (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color="secondary"
      onPress={() => setText('')}
      style={styles.clear}
    />
  );

  return (
    <StackScreen title="Search">
      <View style={styles.searchBar}>
        <TextField
          role="searchbox"
          label="Search the guide"
          placeholder="Beaches, tours, shave ice…"
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          leading={<Icon name="search" color="secondary" />}
          trailing={clearButton}
        />
      </View>
      <OfflineBanner />
      {places.length > 0 ? (
        <PlaceList
          places={places}
          scrollResetKey={query}
          header={<ResultCount text={formatCount(places.length, 'result')} />}
        />
      ) : (
        <ScrollBody>
          {hasNoMatch && (
            <MessageView
              scene="reef"
              title="Nothing found"
              text={`No place matches “${query}”. Try fewer words, or one of these.`}
            />
          )}
          <SearchSuggestions onSelect={setText} />
        </ScrollBody>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  clear: { marginRight: -SPACING.md },
});
