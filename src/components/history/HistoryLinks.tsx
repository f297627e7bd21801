// The three tiles that lead from History to the recap, insights and export.

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { usePaidFeature } from '../../context/PaidFeatureContext';
import { useTheme } from '../../context/ThemeContext';
import { PAID_TIER_NAME } from '../../domain/tier';
import type { PaidFeature } from '../../helpers/paidFeatures';
import { radius, spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

interface Link {
  screen: 'Recap' | 'Insights' | 'Export';
  icon: LucideIcon;
  feature?: PaidFeature;
}

const LINKS: Link[] = [
  { screen: 'Recap', icon: CalendarDays },
  { screen: 'Insights', icon: ChartColumn, feature: 'insights' },
  { screen: 'Export', icon: Share, feature: 'export' },
];

export default function HistoryLinks(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isPro = useAppView(view => view.isPro);
  const gate = usePaidFeature();

  return (
    <Row itemWidth={80}>
      {LINKS.map(({ screen, icon, feature }) => {
        const locked = feature !== undefined && !isPro;
        const open = (): void => navigation.navigate(screen);
        return (
          <Touchable
            key={screen}
            aria-label={locked ? `${screen}, needs ${PAID_TIER_NAME}` : screen}
            style={[styles.tile, { backgroundColor: colors.inset }]}
            onPress={() => (feature ? gate(feature, open) : open())}
          >
            <Icon icon={icon} color="action" size={22} />
            <AppText variant="smallStrong" color="action">
              {screen}
            </AppText>
            {locked && (
              <View style={styles.lock}>
                <Icon icon={Lock} size={13} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.m,
    borderRadius: radius.button,
  },
  lock: { position: 'absolute', top: spacing.s, end: spacing.s },
});
