// A row that slides left to show Delete. Screen readers get the same thing as an
// action on the row.

import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../context/ThemeContext';
import { useHasPainted } from '../../hooks/useHasPainted';
import { radius, spacing } from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type DeleteAction = Required<
  Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>
>;

interface Props {
  deleteLabel?: string;
  onDelete: () => void;
  /** Spread the action on the part of the row that a screen reader lands on. */
  children: (deleteAction: DeleteAction) => ReactNode;
}

export default function SwipeRow({
  deleteLabel = 'Delete',
  onDelete,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // The gesture costs more to mount than the row, so it follows the first paint.
  const canSwipe = useHasPainted();
  const content = children({
    accessibilityActions: [{ name: 'delete', label: deleteLabel }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'delete') onDelete();
    },
  });
  if (!canSwipe) return <>{content}</>;

  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.page }}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={(_progress, _translation, row) => (
        <Touchable
          aria-hidden={!isOpen}
          accessible={isOpen}
          disabled={!isOpen}
          style={[styles.delete, { backgroundColor: colors.red }]}
          onPress={() => {
            row.close();
            onDelete();
          }}
        >
          <Icon icon={Trash} color="onFill" />
          <AppText variant="badge" color="onFill">
            {deleteLabel}
          </AppText>
        </Touchable>
      )}
    >
      {content}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  delete: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 80,
    marginStart: spacing.s,
    paddingHorizontal: spacing.m,
    borderRadius: radius.card,
  },
});
