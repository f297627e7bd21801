// Opens the form for one repeating trip.

import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import TemplateForm from '../../components/queue/TemplateForm';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import { useEngine } from '../../context/EngineContext';
import type { ScreenProps } from '../../navigation/types';

export default function TemplateScreen({
  route,
}: ScreenProps<'Template'>): ReactElement {
  const engine = useEngine();
  // Read once, so that the form stays whole as it slides away after a delete.
  const [template] = useState(() =>
    engine.getView().templates.find(({ id }) => id === route.params.templateId)
  );

  return template ? (
    <TemplateForm template={template} />
  ) : (
    <Screen title="Repeating trip">
      <EmptyState
        icon={Repeat}
        title="It has been deleted"
        message="Go back to see the rest of your queue."
      />
    </Screen>
  );
}
