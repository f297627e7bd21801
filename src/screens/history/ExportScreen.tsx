// Paid: shares the whole history as a CSV, JSON or PDF file.

import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NoHistory from '../../components/history/NoHistory';
import LockedFeature from '../../components/paywall/LockedFeature';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import FieldError from '../../components/ui/FieldError';
import ChoiceCard from '../../components/ui/ChoiceCard';
import Screen from '../../components/ui/Screen';
import { useAppView } from '../../context/EngineContext';
import { describeSpan } from '../../domain/history/wording';
import { useExport, type ExportFormat } from '../../hooks/useExport';
import { useHistory } from '../../hooks/useHistory';
import { spacing } from '../../theme/theme';

const FORMATS: { format: ExportFormat; detail: string }[] = [
  { format: 'csv', detail: 'For a spreadsheet, with a row for each trip' },
  { format: 'json', detail: 'The same fields, for scripts and other apps' },
  { format: 'pdf', detail: 'To read or print, with a page for each month' },
];

const FAILURE = 'The export failed. Free some space and try again.';

export default function ExportScreen(): ReactElement {
  const isPro = useAppView(view => view.isPro);
  const results = useHistory();
  const [chosen, setChosen] = useState<ExportFormat>('csv');
  const { status, start } = useExport();

  if (!isPro || results.length === 0) {
    return (
      <Screen title="Export">
        {isPro ? (
          <NoHistory
            icon={Share}
            message="Once a trip ends, you can share your history as a CSV, JSON or PDF file."
          />
        ) : (
          <LockedFeature feature="export" />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title="Export"
      footer={
        <>
          {status === 'failed' && <FieldError message={FAILURE} />}
          <Button
            label={`Export ${chosen.toUpperCase()}`}
            icon={Share}
            busy={status === 'busy'}
            onPress={() => start(chosen)}
          />
        </>
      }
    >
      <AppText>{describeSpan(results)}</AppText>
      <View role="radiogroup" aria-label="Format" style={styles.formats}>
        {FORMATS.map(({ format, detail }) => (
          <ChoiceCard
            key={format}
            title={format.toUpperCase()}
            detail={detail}
            selected={format === chosen}
            onPress={() => setChosen(format)}
          />
        ))}
      </View>
      <AppText variant="caption" color="secondary">
        The file shows where you went and when. It goes only where you send it.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  formats: { gap: spacing.s },
});
