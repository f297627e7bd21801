// Shown when a screen is opened for a trip that has since left the queue.

import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';

export default function TripGone(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={Flag}
        title="This trip has left the queue"
        message="It has begun, ended or been cancelled."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
