import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShareSelection } from '../../db/queries/servers';
import { getErrorText } from '../../lib/errors/errorText';
import { isSameShareName } from '../../lib/servers/address';
import type { AvailableShare, Login } from '../../services/servers/login';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { CheckboxRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';
import { ShareNameForm } from './ShareNameForm';

interface SharePickerProps {
  target: Login | number;
  shares: AvailableShare[];
  /** A name that is not among `shares` prefills the field for adding a share by name. */
  defaultSelectedNames: string[];
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(selections: ShareSelection[]): void;
}

type PickerRow = AvailableShare & ShareSelection;

function getShareHint({ isReadable, encrypted }: AvailableShare): string | undefined {
  if (!isReadable) return getErrorText('refused').title;
  return encrypted ? 'Encrypted' : undefined;
}

export function SharePicker({
  target,
  shares,
  defaultSelectedNames,
  submitLabel,
  isSubmitting,
  onSubmit,
}: SharePickerProps): ReactElement {
  const [rows, setRows] = useState<PickerRow[]>(() =>
    shares.map((share) => ({
      ...share,
      selected:
        share.isReadable && defaultSelectedNames.some((name) => isSameShareName(name, share.name)),
    })),
  );
  const unlistedName = defaultSelectedNames.find(
    (name) => !rows.some((row) => isSameShareName(name, row.name)),
  );
  const [isTypingName, setIsTypingName] = useState(rows.length === 0 || unlistedName !== undefined);

  function setSelected(name: string, selected: boolean): void {
    setRows(rows.map((row) => (isSameShareName(row.name, name) ? { ...row, selected } : row)));
  }

  function addShare(share: AvailableShare): void {
    if (rows.some((row) => isSameShareName(row.name, share.name))) setSelected(share.name, true);
    else setRows([...rows, { ...share, selected: true }]);
    setIsTypingName(false);
  }

  function submitSelection(): void {
    onSubmit(
      rows
        .filter((row) => row.isReadable)
        .map(({ name, selected, encrypted }) => ({ name, selected, encrypted })),
    );
  }

  return (
    <View style={styles.picker}>
      {rows.length === 0 ? (
        <Notice
          icon="information-circle"
          title="This server does not list its shares"
          message="Type the name of the share that holds your media."
        />
      ) : (
        <Section
          title="Shares"
          footer="The shares that you tick go into your library. You can still open the others in Browse."
        >
          {rows.map((row) => (
            <CheckboxRow
              key={row.name}
              title={row.name}
              hint={getShareHint(row)}
              icon={row.encrypted ? 'lock-closed' : 'folder'}
              tone={row.selected ? 'accent' : 'neutral'}
              isOn={row.selected}
              isDisabled={!row.isReadable}
              onChange={(selected) => setSelected(row.name, selected)}
            />
          ))}
        </Section>
      )}
      {isTypingName && (
        <ShareNameForm target={target} defaultName={unlistedName ?? ''} onAdd={addShare} />
      )}
      <View style={styles.buttons}>
        <Button
          label={submitLabel}
          isBusy={isSubmitting}
          isDisabled={!rows.some((row) => row.selected)}
          onPress={submitSelection}
        />
        {!isTypingName && (
          <Button
            label="Add a share by name"
            variant="plain"
            isCompact
            onPress={() => setIsTypingName(true)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.lg },
  buttons: { gap: spacing.xs },
});
