import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreference, useUpdatePreferences } from '../../state/preferences';
import { Section } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { SwitchRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';
import { LanguageRow } from './LanguageRow';

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

interface PreferenceSwitchProps {
  preferenceKey: 'autoplaysNextEpisode' | 'usesHardwareDecoding' | 'downloadsOnWifiOnly';
  icon: IconName;
  title: string;
  hint: string;
}

export function PreferenceSwitch({ preferenceKey, ...row }: PreferenceSwitchProps): ReactElement {
  const updatePreferences = useUpdatePreferences();
  return (
    <SwitchRow
      {...row}
      isOn={usePreference(preferenceKey)}
      onChange={(isOn) => updatePreferences({ [preferenceKey]: isOn })}
    />
  );
}

export function PlaybackSection(): ReactElement {
  return (
    <Section title="Playback">
      <PreferenceSwitch
        preferenceKey="autoplaysNextEpisode"
        icon="play-skip-forward-outline"
        title="Play next episode"
        hint="Starts when the current one ends"
      />
      <LanguageRow preferenceKey="audioLanguage" icon="volume-medium-outline" title="Audio" />
      <LanguageRow
        preferenceKey="subtitleLanguage"
        icon="chatbox-ellipses-outline"
        title="Subtitles"
      />
      <PreferenceSwitch
        preferenceKey="usesHardwareDecoding"
        icon="hardware-chip-outline"
        title="Hardware decoding"
        hint="Saves battery. Turn it off if the picture looks wrong."
      />
    </Section>
  );
}

export function AppearanceSection(): ReactElement {
  const updatePreferences = useUpdatePreferences();
  return (
    <Section title="Appearance">
      <View style={styles.control}>
        <SegmentedControl
          options={APPEARANCE_OPTIONS}
          value={usePreference('appearance')}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ control: { padding: spacing.sm } });
