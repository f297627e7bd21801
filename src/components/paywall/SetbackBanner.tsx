// Says why a purchase or a restore unlocked nothing, on screen and aloud.

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { PAID_TIER_NAME } from '../../domain/tier';
import type { Setback } from '../../hooks/usePurchase';
import type { Tint } from '../../theme/theme';
import Banner from '../ui/Banner';

const WORDS: Record<Setback, { title: string; message: string; tint: Tint }> = {
  cancelled: {
    title: 'Purchase cancelled',
    message: "You haven't been charged.",
    tint: 'neutral',
  },
  pending: {
    title: 'Waiting for approval',
    message: `${PAID_TIER_NAME} unlocks by itself once the purchase is approved. You can close this page.`,
    tint: 'neutral',
  },
  failed: {
    title: "The purchase didn't go through",
    message: 'Check your connection and payment method, then try again.',
    tint: 'red',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: `This store account has no current purchase of ${PAID_TIER_NAME}.`,
    tint: 'neutral',
  },
  restoreFailed: {
    title: "Purchases couldn't be restored",
    message: 'Check your connection, then try again.',
    tint: 'red',
  },
};

interface Props {
  setback: Setback;
}

export default function SetbackBanner({ setback }: Props): ReactElement {
  const words = WORDS[setback];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(words.title);
  }, [words]);

  return <Banner {...words} />;
}
