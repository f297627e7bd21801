// Decides how a purchase ends, and approves or refunds one from outside the app.

import type { ReactElement } from 'react';
import { phone } from '../previewPhone';
import Action from './Action';
import Choice from './Choice';
import Section from './Section';

const OUTCOMES = {
  purchased: 'Succeeds',
  failed: 'Fails',
  cancelled: 'Is cancelled',
  pending: 'Stays pending',
  unreachable: 'Store unreachable',
};

export default function StoreControls(): ReactElement {
  const { store } = phone;
  return (
    <Section
      title="Store"
      status={store.owned ? `Paid, ${store.owned}` : 'Nothing bought'}
      folded
    >
      <Choice
        label="Purchase"
        value={store.outcome}
        options={OUTCOMES}
        onChoose={outcome => (store.outcome = outcome)}
      />
      <Action
        disabled={!store.awaitingApproval}
        run={() => store.setOwned(store.awaitingApproval)}
      >
        Approve pending
      </Action>
      <Action disabled={!store.owned} run={() => store.setOwned(null)}>
        Refund
      </Action>
    </Section>
  );
}
