import { createContext, use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_HEIGHT } from './tokens';

export const HasTabBarContext = createContext(false);

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The safe area, with a `bottom` that keeps scrolled content clear of the floating tab bar. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const bottom = use(HasTabBarContext) ? tabBarOffset + TAB_BAR_HEIGHT : insets.bottom;
  return { ...insets, bottom: bottom + spacing.lg };
}
