// Finished trips under the names of their months. Deleting one offers Undo.

import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView, useEngine } from '../../context/EngineContext';
import { useToast } from '../../context/ToastContext';
import { dayOf, monthOf } from '../../domain/history/months';
import { formatMonth } from '../../domain/history/wording';
import type { TripResult } from '../../domain/records/result';
import { useCommand } from '../../hooks/useCommand';
import { spacing } from '../../theme/theme';
import SectionLabel from '../ui/SectionLabel';
import LongList from '../ui/LongList';
import ResultRow from './ResultRow';

interface Props {
  results: TripResult[];
  header: ReactElement;
}

export default function ResultList({ results, header }: Props): ReactElement {
  const engine = useEngine();
  const uses24Hour = useAppView(view => view.zone.uses24Hour);
  const showToast = useToast();
  const { run } = useCommand();

  const handleDelete = useCallback(
    (result: TripResult) => {
      const undo = (): void => run(() => engine.restoreResult(result));
      run(
        () => engine.deleteResult(result.tripId),
        () =>
          showToast({
            message: 'Trip deleted',
            action: { label: 'Undo', onPress: undo },
          })
      );
    },
    [engine, run, showToast]
  );

  return (
    <LongList
      data={results}
      keyExtractor={result => result.tripId}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => {
        const month = monthOf(dayOf(item));
        const above = results[index - 1];
        return (
          <>
            {(!above || monthOf(dayOf(above)) !== month) && (
              <View style={styles.month}>
                <SectionLabel>{formatMonth(month)}</SectionLabel>
              </View>
            )}
            <ResultRow
              result={item}
              uses24Hour={uses24Hour}
              onDelete={handleDelete}
            />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.l },
});
