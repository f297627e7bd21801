// One finished trip. A swipe offers Delete, and so does a tap, with its details.

import { memo, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityProps,
} from 'react-native';
import { useDialog } from '../../context/DialogContext';
import { useTheme } from '../../context/ThemeContext';
import { shortName } from '../../domain/format';
import { verdictOf } from '../../domain/history/tally';
import {
  describeDue,
  describeJourney,
  describeResult,
} from '../../domain/history/wording';
import type { TripResult } from '../../domain/records/result';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import SwipeRow from '../ui/SwipeRow';
import Touchable from '../ui/Touchable';
import { VERDICT_TINTS } from './tints';

const MIN_WORDS_WIDTH = 140;

interface Props {
  result: TripResult;
  uses24Hour: boolean;
  onDelete: (result: TripResult) => void;
}

function ResultRow({ result, uses24Hour, onDelete }: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const ask = useDialog();
  const handleDelete = (): void => onDelete(result);

  function handlePress(): void {
    ask({
      title: shortName(result.placeName),
      message: describeJourney(result, uses24Hour),
      actions: [
        {
          label: 'Delete from history',
          variant: 'danger',
          onPress: handleDelete,
        },
      ],
      cancelLabel: 'Close',
    });
  }

  const row = (deleteAction: AccessibilityProps): ReactElement => (
    <Touchable
      style={[styles.row, { borderColor: colors.border }]}
      onPress={handlePress}
      {...deleteAction}
    >
      <View style={[styles.words, { flexBasis: MIN_WORDS_WIDTH * fontScale }]}>
        <AppText variant="strong" numberOfLines={2}>
          {result.placeName}
        </AppText>
        <AppText variant="caption" color="secondary">
          {describeDue(result, uses24Hour)}
        </AppText>
      </View>
      <Badge
        label={describeResult(result)}
        tint={VERDICT_TINTS[verdictOf(result)]}
      />
    </Touchable>
  );

  return <SwipeRow onDelete={handleDelete}>{row}</SwipeRow>;
}

export default memo(ResultRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.m,
    rowGap: spacing.xs,
    paddingVertical: spacing.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
