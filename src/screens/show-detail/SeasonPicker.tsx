import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { formatSeason } from '../../lib/format/videoLabels';
import { Chip } from '../../ui/Chip';
import { GUTTER, spacing } from '../../ui/tokens';

/** Leaves part of the previous chip in view, to show that the row scrolls. */
const SELECTED_CHIP_OFFSET = 140;

interface SeasonPickerProps {
  seasons: (number | null)[];
  selectedSeason: number | null;
  onSelect(season: number | null): void;
}

export function SeasonPicker({
  seasons,
  selectedSeason,
  onSelect,
}: SeasonPickerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, layout.x - SELECTED_CHIP_OFFSET),
      animated: false,
    });
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {seasons.map((season) => (
        <View key={season} onLayout={season === selectedSeason ? scrollToChip : undefined}>
          <Chip
            label={formatSeason(season)}
            isSelected={season === selectedSeason}
            onPress={() => onSelect(season)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
});
