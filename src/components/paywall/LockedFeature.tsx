// Stands in for a paid screen's content when paid access has lapsed.

import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { PAID_TIER_NAME } from '../../domain/tier';
import type { PaidFeature } from '../../helpers/paidFeatures';
import EmptyState from '../ui/EmptyState';

interface Props {
  feature: PaidFeature;
}

export default function LockedFeature({ feature }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Lock}
      title={`Part of ${PAID_TIER_NAME}`}
      message="Your trips and settings are safe."
      action={{
        label: `See ${PAID_TIER_NAME}`,
        onPress: () => navigation.navigate('Paywall', { feature }),
      }}
    />
  );
}
