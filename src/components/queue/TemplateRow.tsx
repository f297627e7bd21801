// A repeating trip in the queue, which leads to its editor.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useAppView } from '../../context/EngineContext';
import type { TemplateView } from '../../domain/view';
import { describeRepeat } from '../../helpers/queueWords';
import Icon from '../ui/Icon';
import PlaceRow from '../ui/PlaceRow';

interface Props {
  template: TemplateView;
}

export default function TemplateRow({ template }: Props): ReactElement {
  const navigation = useNavigation();
  const zone = useAppView(view => view.zone);
  const repeat = describeRepeat(template, zone);
  return (
    <PlaceRow
      name={template.place.name}
      address={template.active ? repeat : `Paused · ${repeat}`}
      icon={template.active ? Repeat : Pause}
      tint={template.active ? 'action' : 'neutral'}
      onPress={() =>
        navigation.navigate('Template', { templateId: template.id })
      }
    >
      <Icon icon={ChevronRight} size={18} />
    </PlaceRow>
  );
}
