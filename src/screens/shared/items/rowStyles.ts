import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../../ui/tokens';

/** A row whose `main` part holds a still and its `text`, followed by icon buttons. */
export const rowStyles = StyleSheet.create({
  row: {
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  main: {
    flex: 1,
    minHeight: 72,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
