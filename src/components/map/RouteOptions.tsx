// The routes to choose from, side by side. A free user sees a locked row.

import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { usePaidFeature } from '../../context/PaidFeatureContext';
import { formatTravel } from '../../domain/format';
import type { Route } from '../../domain/records/estimate';
import { PAID_FEATURE_NAMES } from '../../helpers/paidFeatures';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import SettingsRow from '../ui/SettingsRow';

interface Props {
  routes: Route[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export default function RouteOptions({
  routes,
  selectedIndex,
  onSelect,
}: Props): ReactElement | null {
  const isPro = useAppView(view => view.isPro);
  const whenPaid = usePaidFeature();

  if (!isPro) {
    return (
      <SettingsRow
        icon={RouteIcon}
        label={PAID_FEATURE_NAMES.alternates}
        locked
        onPress={() => whenPaid('alternates', () => onSelect(0))}
      />
    );
  }
  if (routes.length < 2) return null;

  return (
    <View role="radiogroup" aria-label="Route">
      <Row itemWidth={80}>
        {routes.map((route, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Card
              key={index}
              role="radio"
              aria-checked={isSelected}
              selected={isSelected}
              style={[styles.option, isSelected && styles.selected]}
              onPress={() => onSelect(index)}
            >
              <AppText
                variant="strong"
                color={isSelected ? 'action' : 'text'}
                centered
              >
                {formatTravel(route.travelSec)}
              </AppText>
              <AppText variant="caption" color="secondary" centered>
                {index === 0 ? 'Main route' : `Alternate ${index}`}
              </AppText>
            </Card>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.s,
  },
  // Thicker too, so that the choice does not rest on colour alone.
  selected: { margin: -1, borderWidth: 2 },
});
