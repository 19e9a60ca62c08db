import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../lib/format/units';
import type { VideoVersion } from '../../lib/library/types';
import { listVideoFacts } from '../../lib/library/videoFacts';
import { getFileName } from '../../lib/media/paths';
import { ActionRow } from '../../ui/ActionSheet';
import { Section } from '../../ui/Card';
import { spacing } from '../../ui/tokens';

interface VersionPickerProps {
  versions: VideoVersion[];
  selectedVersion: VideoVersion;
  onSelect(version: VideoVersion): void;
}

export function VersionPicker({
  versions,
  selectedVersion,
  onSelect,
}: VersionPickerProps): ReactElement {
  return (
    <Section title="Versions">
      {versions.map((version, index) => (
        <View key={index} style={styles.row}>
          <ActionRow
            label={version.video.file ? joinDetails(listVideoFacts(version)) : 'Downloaded copy'}
            hint={getFileName(version.video.file?.path ?? '')}
            isSelected={version === selectedVersion}
            onPress={() => onSelect(version)}
          />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg } });
