import type { ReactElement } from 'react';
import { getErrorText } from '../../lib/errors/errorText';
import { getErrorCode } from '../../lib/errors/smbError';
import { isSameShareName } from '../../lib/servers/address';
import type { RootScreenProps } from '../../navigation/routes';
import { useAvailableShares, useSelectShares, useServer } from '../../state/servers';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { radii } from '../../ui/tokens';
import { SharePicker } from './SharePicker';

export function ChooseSharesScreen({
  navigation,
  route,
}: RootScreenProps<'ChooseShares'>): ReactElement {
  const { serverId } = route.params;
  const server = useServer(serverId);
  const availableShares = useAvailableShares(serverId);
  const selection = useSelectShares(serverId);

  function renderContent(): ReactElement {
    if (availableShares.isLoadingError) {
      const code = getErrorCode(availableShares.error);
      const { title, hint } = getErrorText(code);
      const action =
        code === 'authFailed'
          ? {
              label: 'Sign in',
              onPress: () => navigation.navigate('EditServer', { serverId }),
            }
          : { label: 'Retry', onPress: () => void availableShares.refetch() };
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="danger"
          title={title}
          message={hint}
          action={action}
        />
      );
    }
    if (!server || !availableShares.data)
      return <Skeleton width="100%" height={192} radius={radii.lg} />;

    // A share in the library stays selectable while the server hides or refuses it.
    const libraryShares = server.shares
      .filter(({ selected }) => selected)
      .map(({ name, encrypted }) => ({ name, encrypted, isReadable: true }));
    const libraryNames = libraryShares.map(({ name }) => name);
    return (
      <SharePicker
        target={serverId}
        shares={[
          ...libraryShares,
          ...availableShares.data.filter(
            ({ name }) => !libraryNames.some((saved) => isSameShareName(saved, name)),
          ),
        ]}
        defaultSelectedNames={libraryNames}
        submitLabel="Save"
        isSubmitting={selection.isPending}
        onSubmit={(selections) =>
          selection.mutate(selections, { onSuccess: () => navigation.goBack() })
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Choose shares" onBack={navigation.goBack} />
      <ScreenColumn>{renderContent()}</ScreenColumn>
    </Screen>
  );
}
