import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { isWatched } from '../../../lib/library/itemLabels';
import type { LibraryItem } from '../../../lib/library/types';
import { useAvailability } from '../../../state/library';
import { Touchable } from '../../../ui/Touchable';
import { ItemActionsContext, openItemDetail } from './ItemActions';

interface ItemTouchableProps {
  item: LibraryItem;
  /** Joined into the label that screen readers speak. */
  labels: string[];
  /** A press plays the video instead of opening its details. */
  playsOnPress?: boolean;
  style?: StyleProp<ViewStyle>;
  children(isDownloaded: boolean): ReactNode;
}

/** Opens an item on a press and its actions on a long press. It is dimmed when it cannot play. */
export function ItemTouchable({
  item,
  labels,
  playsOnPress,
  style,
  children,
}: ItemTouchableProps): ReactElement {
  const navigation = useNavigation();
  const { openActions, onItemPress } = use(ItemActionsContext);
  const { isDownloaded, isPlayable } = useAvailability(item);
  const states = [
    isWatched(item) && 'watched',
    isDownloaded && 'downloaded',
    !isPlayable && 'unavailable',
  ];

  function handlePress(): void {
    onItemPress?.();
    if (playsOnPress && 'video' in item) navigation.navigate('Player', { video: item.video });
    else openItemDetail(navigation, item);
  }

  return (
    <Touchable
      label={[...labels, ...states].filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'showActions', label: 'More actions' }]}
      onAccessibilityAction={() => openActions(item)}
      onPress={handlePress}
      onLongPress={() => openActions(item)}
      style={[style, !isPlayable && styles.unplayable]}
    >
      {children(isDownloaded)}
    </Touchable>
  );
}

const styles = StyleSheet.create({ unplayable: { opacity: 0.55 } });
