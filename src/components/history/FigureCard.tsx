// A card that leads a screen with one large figure and a sentence about it.

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

interface Props extends PropsWithChildren {
  label: string;
  figure: string;
  sentence: string;
}

export default function FigureCard({
  label,
  figure,
  sentence,
  children,
}: Props): ReactElement {
  return (
    <Card accessible>
      <View>
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        <AppText variant="figure">{figure}</AppText>
        <AppText variant="small" color="secondary">
          {sentence}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
