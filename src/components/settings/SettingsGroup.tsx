// Rows under one label.

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import SectionLabel from '../ui/SectionLabel';

interface Props extends PropsWithChildren {
  label: string;
}

export default function SettingsGroup({
  label,
  children,
}: Props): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}
