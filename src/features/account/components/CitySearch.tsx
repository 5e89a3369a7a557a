import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  MAX_SEARCH_QUERY_LENGTH,
  type CitySearchResult,
  type CitySummary,
} from '../../../../common/api';
import { ListRow } from '../../../shared/components/ListRow';
import { MessageState } from '../../../shared/components/MessageState';
import { SearchField } from '../../../shared/components/SearchField';
import { ServerQueryView } from '../../../shared/components/ServerQueryView';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/constants/theme';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useCitySearch } from '../hooks/accountQueries';

interface CitySearchProps {
  onSelect(city: CitySummary): void;
}

/** Keeps the sheet from resizing with each keystroke. */
const RESULTS_HEIGHT = 316;

function CityResults({ query, onSelect }: CitySearchProps & { query: string }) {
  const { t } = useTranslation('account');
  const search = useCitySearch(query);

  function formatLocation(city: CitySearchResult): string {
    const region = [city.regionName, city.countryName]
      .filter(Boolean)
      .join(', ');
    return city.nearbyCityName
      ? t('city.nearby', { city: city.nearbyCityName, region })
      : region;
  }

  return (
    <ServerQueryView
      isCompact
      query={search}
      skeleton={
        <Skeleton style={styles.skeleton}>
          {[0, 1, 2, 3].map(index => (
            <SkeletonBlock key={index} height={48} />
          ))}
        </Skeleton>
      }
    >
      {({ cities }) =>
        cities.length === 0 ? (
          <MessageState
            isCompact
            icon="map-marker-question"
            title={t('city.emptyTitle')}
            message={t('city.emptyMessage')}
          />
        ) : (
          cities.map(city => (
            <ListRow
              key={city.id}
              icon="map-marker-outline"
              title={city.name}
              subtitle={formatLocation(city)}
              trailing={null}
              onPress={() => onSelect(city)}
            />
          ))
        )
      }
    </ServerQueryView>
  );
}

export function CitySearch({ onSelect }: CitySearchProps) {
  const { t } = useTranslation('account');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  return (
    <>
      <SearchField
        autoFocus
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        placeholder={t('city.search')}
        value={text}
        onChangeText={setText}
      />
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.results}
      >
        {query === '' ? (
          <MessageState
            isCompact
            icon="city-variant"
            title={t('city.promptTitle')}
            message={t('city.promptMessage')}
          />
        ) : (
          <CityResults query={query} onSelect={onSelect} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  results: { height: RESULTS_HEIGHT },
  skeleton: { gap: spacing.sm },
});
