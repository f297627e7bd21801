// The Queue tab: upcoming trips day by day, then the repeating ones.

import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import LongList from '../../components/ui/LongList';
import QueueCell from '../../components/queue/QueueCell';
import TemplateRow from '../../components/queue/TemplateRow';
import TripCard from '../../components/queue/TripCard';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import { useAppView } from '../../context/EngineContext';
import { QueueDragProvider } from '../../context/QueueDragContext';
import { queueRows, type QueueRow } from '../../helpers/queueRows';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/theme';

function renderRow({
  item,
  index,
}: ListRenderItemInfo<QueueRow>): ReactElement {
  switch (item.kind) {
    case 'label':
      return (
        <View style={index > 0 && styles.laterLabel}>
          <SectionLabel>{item.text}</SectionLabel>
        </View>
      );
    case 'trip':
      return <TripCard row={item} />;
    case 'template':
      return <TemplateRow template={item.template} />;
  }
}

export default function QueueScreen(): ReactElement {
  const navigation = useNavigation();
  const queue = useAppView(view => view.queue);
  const templates = useAppView(view => view.templates);
  const zone = useAppView(view => view.zone);
  const now = useNow();
  const rows = useMemo(
    () => queueRows(queue, templates, now, zone),
    [queue, templates, now, zone]
  );
  const handleAdd = (): void => navigation.navigate('TripEditor');
  const noTrips = (
    <EmptyState
      icon={ListOrdered}
      title="No upcoming trips"
      message="Line up your day here. Each trip starts where the one before it ends."
      action={{ label: 'Plan a trip', onPress: handleAdd }}
    />
  );

  return (
    <Screen
      title="Queue"
      header="tab"
      body={rows.length > 0 ? 'list' : 'scroll'}
      headerAction={
        <IconButton icon={Plus} label="Add trip" filled onPress={handleAdd} />
      }
    >
      {rows.length === 0 ? (
        noTrips
      ) : (
        <QueueDragProvider>
          <LongList
            data={rows}
            renderItem={renderRow}
            CellRendererComponent={QueueCell}
            // Android would detach a dragged row by its place, not where it is drawn.
            removeClippedSubviews={false}
            ListHeaderComponent={queue.length === 0 ? noTrips : null}
          />
        </QueueDragProvider>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  laterLabel: { paddingTop: spacing.l },
});
