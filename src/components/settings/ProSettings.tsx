// Whether the paid tier is unlocked, with the ways to buy and to restore it.

import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useAppView, useEngine } from '../../context/EngineContext';
import { useToast } from '../../context/ToastContext';
import { PAID_TIER_NAME } from '../../domain/tier';
import { useCommand } from '../../hooks/useCommand';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import SettingsRow from '../ui/SettingsRow';
import SettingsGroup from './SettingsGroup';

const MONTHLY = {
  label: 'Monthly subscription',
  detail: 'Change or cancel it in your App Store account.',
};
const LIFETIME = {
  label: 'Lifetime purchase',
  detail: 'Future Pro features are included.',
};

export default function ProSettings(): ReactElement {
  const navigation = useNavigation();
  const engine = useEngine();
  const showToast = useToast();
  const { run, busy } = useCommand();
  const isPro = useAppView(view => view.isPro);
  const proSource = useAppView(view => view.proSource);

  async function restore(): Promise<string> {
    const hasStore = (await engine.loadOffers()) !== null;
    if (!hasStore) return 'The store is unavailable on this phone.';
    return (await engine.restorePurchases())
      ? `${PAID_TIER_NAME} is restored.`
      : 'The store has no purchase for this account.';
  }

  return (
    <SettingsGroup label={PAID_TIER_NAME}>
      {isPro ? (
        <SettingsRow {...(proSource === 'monthly' ? MONTHLY : LIFETIME)}>
          <Badge label="Active" tint="action" />
        </SettingsRow>
      ) : (
        <SettingsRow
          label={`Get ${PAID_TIER_NAME}`}
          detail="You have the free version."
          onPress={() => navigation.navigate('Paywall', {})}
        />
      )}
      <SettingsRow
        label="Restore purchases"
        disabledReason={busy ? 'Asking the store…' : undefined}
        chevron={false}
        onPress={() => run(restore, message => showToast({ message }))}
      >
        <Icon icon={RotateCcw} color="action" />
      </SettingsRow>
    </SettingsGroup>
  );
}
