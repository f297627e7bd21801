// The paid developer panel: build, runtime, trip state, location, permissions
// and flags, kept live.

import { useCallback, type ReactElement } from 'react';
import LockedFeature from '../../components/paywall/LockedFeature';
import FactList from '../../components/settings/FactList';
import Banner from '../../components/ui/Banner';
import Loading from '../../components/ui/Loading';
import Screen from '../../components/ui/Screen';
import { useAppView } from '../../context/EngineContext';
import { useServices } from '../../context/ServicesContext';
import {
  flagFacts,
  locationFacts,
  permissionFacts,
  tripFacts,
} from '../../helpers/developerFacts';
import { PAID_FEATURE_NAMES } from '../../helpers/paidFeatures';
import { useLoaded } from '../../hooks/useLoaded';

export default function DeveloperInfoScreen(): ReactElement {
  const { device } = useServices();
  const view = useAppView(whole => whole);
  const [phone, retry] = useLoaded(
    useCallback(() => device.describe(), [device])
  );

  if (!view.isPro) {
    return (
      <Screen title={PAID_FEATURE_NAMES.developerInfo}>
        <LockedFeature feature="developerInfo" />
      </Screen>
    );
  }

  return (
    <Screen title={PAID_FEATURE_NAMES.developerInfo}>
      {phone.status === 'loading' && <Loading label="Reading the build…" />}
      {phone.status === 'failed' && (
        <Banner
          tint="amber"
          message="The build and runtime couldn't be read."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {phone.status === 'ready' && (
        <FactList
          label="Build and runtime"
          facts={{
            Version: phone.value.version,
            Build: phone.value.build,
            Runtime: phone.value.runtime,
            System: phone.value.system,
            Model: phone.value.model,
          }}
        />
      )}
      <FactList label="Trip state" facts={tripFacts(view)} />
      <FactList label="Location" facts={locationFacts(view)} />
      <FactList label="Permissions" facts={permissionFacts(view)} />
      <FactList label="Flags" facts={flagFacts(view)} />
    </Screen>
  );
}
