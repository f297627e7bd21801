// One choice among several, as a card. Put them in a view with the role
// `radiogroup`.

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  selected: boolean;
  onPress: () => void;
}

export default function ChoiceCard({
  title,
  detail,
  value,
  selected,
  onPress,
}: Props): ReactElement {
  return (
    <Card
      role="radio"
      aria-checked={selected}
      selected={selected}
      style={styles.card}
      onPress={onPress}
    >
      <Icon
        icon={selected ? CircleCheck : Circle}
        color={selected ? 'action' : 'secondary'}
        size={22}
      />
      <View style={styles.words}>
        <View style={styles.headline}>
          <AppText variant="strong" style={styles.shrinks}>
            {title}
          </AppText>
          {!!value && (
            <AppText variant="strong" style={styles.shrinks}>
              {value}
            </AppText>
          )}
        </View>
        {!!detail && (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.m,
  },
  words: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  shrinks: { flexShrink: 1 },
});
