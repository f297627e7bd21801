// The gate in front of paid features: `usePaidFeature()(feature, proceed)`. A
// free user gets the paywall, which closes and carries on once they have paid.

import type { NavigationContainerRef } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { PaidFeature } from '../helpers/paidFeatures';
import type { StackParams } from '../navigation/types';
import { useAppView } from './EngineContext';
import { createGuardedContext } from './guardedContext';

type Gate = (feature: PaidFeature, proceed: () => void) => void;

const [Provider, usePaidFeature] = createGuardedContext<Gate>('paid feature');
export { usePaidFeature };

interface Props extends PropsWithChildren {
  navigation: NavigationContainerRef<StackParams>;
}

export function PaidFeatureProvider({
  navigation,
  children,
}: Props): ReactElement {
  const isPro = useAppView(view => view.isPro);
  const waiting = useRef<(() => void) | null>(null);

  // The paywall may lie under a page that it links to, and must still carry on.
  useEffect(() => {
    function follow(): void {
      if (!navigation.isReady()) return;
      const names =
        navigation.getRootState()?.routes.map(route => route.name) ?? [];
      const proceed = waiting.current;
      if (!names.includes('Paywall')) {
        waiting.current = null;
      } else if (isPro && names.at(-1) === 'Paywall') {
        navigation.goBack();
        proceed?.();
      }
    }
    follow();
    return navigation.addListener('state', follow);
  }, [isPro, navigation]);

  const gate = useCallback<Gate>(
    (feature, proceed) => {
      if (isPro) return proceed();
      waiting.current = proceed;
      navigation.navigate('Paywall', { feature });
    },
    [isPro, navigation]
  );

  return <Provider value={gate}>{children}</Provider>;
}
