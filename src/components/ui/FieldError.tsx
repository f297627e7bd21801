// Says what is wrong with a field, beside it and aloud.

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

interface Props {
  message?: string;
}

export default function FieldError({ message }: Props): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <AppText role="alert" variant="small" color="red">
      {message}
    </AppText>
  ) : null;
}
