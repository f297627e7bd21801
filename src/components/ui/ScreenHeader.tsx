// The top of a screen: a tab's large title, or a page's title with a way back.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TARGET } from '../../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';

export type HeaderKind = 'tab' | 'back' | 'close';

const WAYS_OUT = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface Props {
  title: string;
  kind: HeaderKind;
  action?: ReactNode;
}

export default function ScreenHeader({
  title,
  kind,
  action,
}: Props): ReactElement {
  const navigation = useNavigation();

  if (kind === 'tab') {
    return (
      <View style={[styles.bar, styles.tab]}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      <IconButton {...WAYS_OUT[kind]} onPress={() => navigation.goBack()} />
      <AppText
        role="heading"
        variant="heading"
        centered
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
  },
  tab: { paddingHorizontal: spacing.gutter, paddingTop: spacing.s },
  title: { flex: 1 },
  action: { flexDirection: 'row', minWidth: TARGET, minHeight: TARGET },
});
