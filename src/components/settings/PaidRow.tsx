// The row of a paid feature. A free user sees a lock, whatever is stored, and a
// tap goes by way of the paywall.

import type { ComponentProps, ReactElement } from 'react';
import { useAppView } from '../../context/EngineContext';
import { usePaidFeature } from '../../context/PaidFeatureContext';
import {
  PAID_FEATURE_NAMES,
  type PaidFeature,
} from '../../helpers/paidFeatures';
import SettingsRow from '../ui/SettingsRow';

type RowProps = ComponentProps<typeof SettingsRow>;

interface Props extends Pick<RowProps, 'detail' | 'toggle' | 'onPress'> {
  feature: PaidFeature;
}

export default function PaidRow({
  feature,
  detail,
  toggle,
  onPress,
}: Props): ReactElement {
  const gate = usePaidFeature();
  const isPro = useAppView(view => view.isPro);
  return (
    <SettingsRow
      label={PAID_FEATURE_NAMES[feature]}
      detail={detail}
      locked={!isPro}
      toggle={
        toggle && {
          value: toggle.value,
          onChange: isOn => gate(feature, () => toggle.onChange(isOn)),
        }
      }
      onPress={toggle ? undefined : () => gate(feature, () => onPress?.())}
    />
  );
}
