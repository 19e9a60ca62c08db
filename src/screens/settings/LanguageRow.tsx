import { useState, type ReactElement } from 'react';
import { getLanguageName } from '../../lib/playback/languages';
import { SUBTITLES_OFF } from '../../lib/playback/tracks';
import { usePreference, useUpdatePreferences } from '../../state/preferences';
import { ActionSheet } from '../../ui/ActionSheet';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

/** Any other language is remembered when the user picks a track in it. */
const COMMON_LANGUAGES = [
  'ar',
  'zh',
  'nl',
  'en',
  'fr',
  'de',
  'hi',
  'it',
  'ja',
  'ko',
  'pl',
  'pt',
  'ru',
  'es',
  'sv',
  'tr',
];

interface LanguageRowProps {
  preferenceKey: 'audioLanguage' | 'subtitleLanguage';
  title: string;
  icon: IconName;
}

function getChoiceLabel(choice: string | null): string {
  if (choice === null) return 'Automatic';
  return choice === SUBTITLES_OFF ? 'Off' : (getLanguageName(choice) ?? choice);
}

export function LanguageRow({ preferenceKey, title, icon }: LanguageRowProps): ReactElement {
  const language = usePreference(preferenceKey);
  const updatePreferences = useUpdatePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fixedChoices = preferenceKey === 'subtitleLanguage' ? [null, SUBTITLES_OFF] : [null];
  const choices = [...new Set([...fixedChoices, language, ...COMMON_LANGUAGES])];
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={getChoiceLabel(language)}
        isLink
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        subtitle="Used when a video has it. Picking a track in the player changes this too."
        actions={choices.map((choice) => ({
          label: getChoiceLabel(choice),
          isSelected: choice === language,
          onPress: () => updatePreferences({ [preferenceKey]: choice }),
        }))}
      />
    </>
  );
}
