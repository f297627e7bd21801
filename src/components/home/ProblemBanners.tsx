// Tells the user what has gone wrong behind the screens.

import type { ReactElement } from 'react';
import { useAppView, useEngine } from '../../context/EngineContext';
import { useCommand } from '../../hooks/useCommand';
import Banner from '../ui/Banner';

export default function ProblemBanners(): ReactElement {
  const engine = useEngine();
  const { alertsUnbooked, unsaved, calendarUnreadable, setAside } = useAppView(
    view => view.problems
  );
  const { run } = useCommand();

  return (
    <>
      {alertsUnbooked && (
        <Banner
          tint="red"
          title="Your alerts may not sound"
          message="The phone wouldn't take them. Doorcue keeps trying; until then, watch the countdown."
        />
      )}
      {unsaved && (
        <Banner
          tint="amber"
          title="Changes aren't being saved"
          message="The countdown goes on. Free some space on the phone, and Doorcue will save again."
        />
      )}
      {calendarUnreadable && (
        <Banner
          tint="amber"
          title="Your calendar couldn't be read"
          message="Queued trips are kept, but new or moved events may be missing."
        />
      )}
      {setAside > 0 && (
        <Banner
          tint="amber"
          title={`${setAside} saved ${setAside === 1 ? 'item' : 'items'} couldn't be read`}
          message="Everything else is intact. Check your queue, places and settings."
          action={{
            label: 'Got it',
            onPress: () => run(() => engine.dismissSetAside()),
          }}
        />
      )}
    </>
  );
}
