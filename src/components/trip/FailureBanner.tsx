// Says why a trip could not be timed, and offers the step that may put it right.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Failure } from '../../domain/errors';
import { FAILURE_WORDS } from '../../helpers/freshness';
import Banner from '../ui/Banner';

interface Props {
  failure: Failure;
  onRetry: () => void;
}

export default function FailureBanner({
  failure,
  onRetry,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { label, reason } = FAILURE_WORDS[failure];
  const action =
    failure === 'noOrigin'
      ? {
          label: 'Set a start address',
          onPress: () => navigation.navigate('StartAddress'),
        }
      : { label: 'Try again', onPress: onRetry };

  return <Banner tint="amber" title={label} message={reason} action={action} />;
}
