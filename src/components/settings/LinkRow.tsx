// A line of text that opens a web page in the browser.

import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useCommand } from '../../hooks/useCommand';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

interface Props {
  label: string;
  url: string;
}

export default function LinkRow({ label, url }: Props): ReactElement {
  const { run } = useCommand();
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => run(() => Linking.openURL(url))}
    >
      <AppText variant="smallStrong" color="action" style={styles.label}>
        {label}
      </AppText>
      <Icon icon={ExternalLink} color="action" size={15} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  label: { flexShrink: 1 },
});
