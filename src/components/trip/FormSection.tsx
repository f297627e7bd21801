// A labelled group of the trip editor's fields.

import {
  useContext,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { RevealContext } from '../../context/RevealContext';
import { spacing } from '../../theme/theme';
import SectionLabel from '../ui/SectionLabel';

export interface SectionHandle {
  reveal: () => void;
}

interface Props extends PropsWithChildren {
  label: string;
  ref: Ref<SectionHandle>;
}

export default function FormSection({
  label,
  ref,
  children,
}: Props): ReactElement {
  const reveal = useContext(RevealContext);
  const whole = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    reveal: () => whole.current && reveal(whole.current),
  }));

  return (
    <View ref={whole} collapsable={false} style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
