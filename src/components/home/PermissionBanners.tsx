// A banner for each missing permission, which leads to the fix.

import type { ReactNode } from 'react';
import { useAppView } from '../../context/EngineContext';
import { useServices } from '../../context/ServicesContext';
import { permissionNotices } from '../../helpers/permissionNotices';
import { useRemedy } from '../../hooks/useRemedy';
import Banner from '../ui/Banner';

interface Props {
  /** Those that can cost an alert, or else the rest. */
  urgent?: boolean;
}

export default function PermissionBanners({
  urgent = false,
}: Props): ReactNode {
  const { wakesUnattended } = useServices().lifecycle;
  const permissions = useAppView(view => view.permissions);
  const settings = useAppView(view => view.settings);
  const hasTrip = useAppView(
    view => view.queue.length + view.underWay.length > 0
  );
  const actionFor = useRemedy();

  return permissionNotices({ permissions, settings, wakesUnattended, hasTrip })
    .filter(notice => notice.isUrgent === urgent)
    .map(notice => (
      <Banner
        key={notice.permission}
        tint={urgent ? 'amber' : 'neutral'}
        title={notice.title}
        message={notice.message}
        action={actionFor(notice)}
      />
    ));
}
