// An inset search input, with a magnifier and a button that clears it.

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, TARGET } from '../../theme/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input, { type InputProps } from './Input';

interface Props extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField(props: Props): ReactElement {
  return (
    <View style={styles.field}>
      <Input
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      <View style={styles.magnifier}>
        <Icon icon={Search} />
      </View>
      {props.value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon={X}
            label="Clear search"
            color="secondary"
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 50,
    paddingHorizontal: TARGET,
    borderRadius: radius.search,
  },
  magnifier: { position: 'absolute', start: spacing.l, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});
