import type { ReactElement } from 'react';
import { getFileName } from '../../lib/media/paths';
import type { DirectoryRule, SharePath } from '../../lib/media/types';
import { useDirectoryRules, useSetDirectoryRule } from '../../state/crawl';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import type { OverlayProps } from '../../ui/Overlay';
import { RULE_APPEARANCE } from '../shared/servers/ruleAppearance';

/** Returns the function that finds the correction made on a path of the share. */
export function useRuleLookup(shareId: number): (path: string) => DirectoryRule | undefined {
  const { data: rules } = useDirectoryRules();
  return (path) => rules?.find((rule) => rule.shareId === shareId && rule.path === path)?.rule;
}

interface DirectoryRuleSheetProps extends OverlayProps {
  directory: SharePath;
  shareName: string;
}

export function DirectoryRuleSheet({
  directory,
  shareName,
  ...overlayProps
}: DirectoryRuleSheetProps): ReactElement {
  const currentRule = useRuleLookup(directory.shareId)(directory.path) ?? null;
  const { mutate } = useSetDirectoryRule();
  const createChoice = (
    rule: DirectoryRule | null,
    appearance: Omit<SheetAction, 'onPress'>,
  ): SheetAction => ({
    ...appearance,
    isSelected: rule === currentRule,
    onPress: () => mutate({ directory, rule }),
  });
  const actions = [
    createChoice(null, {
      label: 'Automatic',
      hint: 'Follow the names, or the choice for a parent folder',
      icon: 'sparkles-outline',
    }),
    ...Object.entries(RULE_APPEARANCE).map(([rule, { label, icon }]) =>
      createChoice(rule as DirectoryRule, { label, icon }),
    ),
  ];
  return (
    <ActionSheet
      {...overlayProps}
      title={getFileName(directory.path) || shareName}
      subtitle="How the library reads this folder and everything in it"
      actions={actions}
    />
  );
}
