import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LibraryFilter, LibrarySort, LibraryView } from '../../lib/library/types';
import { useUpdatePreferences } from '../../state/preferences';
import { ActionRow } from '../../ui/ActionSheet';
import { Chip } from '../../ui/Chip';
import type { IconName } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { SectionHeading } from '../shared/items/Shelf';
import { SECTION_APPEARANCE } from './sections';

type Choices<Value extends string> = Record<Value, { label: string; icon: IconName }>;

const SORT_CHOICES: Choices<LibrarySort> = {
  title: { label: 'Title', icon: 'text-outline' },
  year: { label: 'Year', icon: 'calendar-outline' },
  dateAdded: { label: 'Date added', icon: 'time-outline' },
};

const FILTER_CHOICES: Choices<LibraryFilter> = {
  all: { label: 'All', icon: 'grid-outline' },
  unwatched: { label: 'Unwatched', icon: 'eye-off-outline' },
  downloaded: { label: 'Downloaded', icon: 'arrow-down-circle-outline' },
};

interface ChoiceGroupProps<Value extends string> {
  title: string;
  choices: Choices<Value>;
  selectedValue: Value;
  onSelect(value: Value): void;
}

function ChoiceGroup<Value extends string>({
  title,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <>
      <Text role="heading" variant="overline" color="secondaryText" style={styles.groupTitle}>
        {title}
      </Text>
      {(Object.keys(choices) as Value[]).map((value) => (
        <ActionRow
          key={value}
          {...choices[value]}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </>
  );
}

interface GridHeadingProps {
  view: LibraryView;
  itemCount: number | undefined;
  onFilterChange(filter: LibraryFilter): void;
}

/** Names what the grid shows, and opens the sheet that sorts and filters it. */
export function GridHeading({
  view: { section, sort, filter },
  itemCount,
  onFilterChange,
}: GridHeadingProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updatePreferences = useUpdatePreferences();
  const isFiltered = filter !== 'all';
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <SectionHeading
        title={
          isFiltered ? FILTER_CHOICES[filter].label : `All ${SECTION_APPEARANCE[section].name}`
        }
        count={itemCount}
      >
        <Chip
          icon="options-outline"
          label={`By ${SORT_CHOICES[sort].label.toLowerCase()}`}
          isSelected={isFiltered}
          onPress={() => setIsSheetOpen(true)}
        />
      </SectionHeading>
      <Sheet title="Sort and filter" isOpen={isSheetOpen} onClose={closeSheet}>
        <ChoiceGroup
          title="Sort by"
          choices={SORT_CHOICES}
          selectedValue={sort}
          onSelect={(librarySort) => {
            updatePreferences({ librarySort });
            closeSheet();
          }}
        />
        <ChoiceGroup
          title="Show"
          choices={FILTER_CHOICES}
          selectedValue={filter}
          onSelect={(value) => {
            onFilterChange(value);
            closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ groupTitle: { paddingTop: spacing.md } });
