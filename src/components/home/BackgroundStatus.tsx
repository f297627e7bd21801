// Says whether traffic stays live once the phone is put away, and leads to the
// fix when it does not.

import CirclePause from 'lucide-react-native/icons/circle-pause';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useAppView } from '../../context/EngineContext';
import { useServices } from '../../context/ServicesContext';
import { backgroundTraffic } from '../../helpers/backgroundTraffic';
import { useRemedy } from '../../hooks/useRemedy';
import Banner from '../ui/Banner';

interface Props {
  /** Bad news is set higher on the page than good. */
  shownWhen: 'live' | 'paused';
  leaveAt: number;
  now: number;
}

export default function BackgroundStatus({
  shownWhen,
  leaveAt,
  now,
}: Props): ReactElement | null {
  const { wakesUnattended } = useServices().lifecycle;
  const permissions = useAppView(view => view.permissions);
  const zone = useAppView(view => view.zone);
  const actionFor = useRemedy();
  const { isLive, message, fix } = backgroundTraffic({
    permissions,
    wakesUnattended,
    leaveAt,
    now,
    zone,
  });

  if (isLive !== (shownWhen === 'live')) return null;
  return (
    <Banner
      icon={isLive ? Radio : CirclePause}
      title={`Traffic ${isLive ? 'stays live' : 'pauses'} in the background`}
      message={message}
      action={fix ? actionFor(fix) : undefined}
    />
  );
}
