// Stands in the place of a screen that threw, and offers a way on and a way back.

import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';

interface Props {
  onRetry: () => void;
}

export default function ScreenFault({ onRetry }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tint="amber"
        title="This screen stopped working"
        message="Your trips are safe, and your alerts will still sound."
        action={{ label: 'Try again', onPress: onRetry }}
      >
        {navigation.canGoBack() && (
          <Button
            label="Go back"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
