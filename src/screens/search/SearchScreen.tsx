import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '../../components/common/Screen';
import { SearchInput } from '../../components/common/SearchInput';
import { SearchResults } from '../../components/search/SearchResults';
import { SPACING } from '../../constants/tokens';
import { useNextFrameValue } from '../../hooks/useNextFrameValue';
import { useOpenRecord } from '../records/useOpenRecord';
import type { RouteProps } from '../routes';

export function SearchScreen({ route }: RouteProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const [query, setQuery] = useState('');
  // The input and each typed character are shown before the results are rendered.
  const resultsQuery = useNextFrameValue<string | null>(query, null);

  return (
    <Screen title={t('search.title')}>
      <View style={styles.input}>
        <SearchInput label={t('search.placeholder')} value={query} onChange={setQuery} autoFocus />
      </View>
      {resultsQuery !== null && (
        <SearchResults
          query={resultsQuery}
          initialGoalId={route.params.goalId}
          onOpenRecord={openRecord}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
