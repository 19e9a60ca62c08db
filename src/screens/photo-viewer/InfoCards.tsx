import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { formatBytes, joinDetails } from '../../lib/format/units';
import { getExtension, getFileName, getParentPath } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import type { PhotoMetadata } from '../../lib/photos/photoFile';
import {
  formatCamera,
  formatCoordinates,
  listDimensionLabels,
  listExposureValues,
} from '../../lib/photos/photoLabels';
import { useShareServer } from '../../state/servers';
import { useAdapters } from '../../state/services';
import { Card, Divider } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const MAP_HEIGHT = 150;

interface InfoRowProps {
  icon: IconName;
  title: string;
  detail?: string | null;
  children?: ReactNode;
}

/** Its text wraps instead of being cut, and can be copied. */
function InfoRow({ icon, title, detail, children }: InfoRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.rowText}>
        <Text variant="label" selectable>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="secondaryText" selectable>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function CameraCard({ metadata }: { metadata: PhotoMetadata }): ReactElement | null {
  const styles = useStyles();
  const [title, detail] = [formatCamera(metadata), metadata.lens].filter((text) => text !== null);
  const exposureValues = listExposureValues(metadata);
  if (title === undefined && exposureValues.length === 0) return null;
  return (
    <Card>
      {title !== undefined && <InfoRow icon="camera-outline" title={title} detail={detail} />}
      {title !== undefined && exposureValues.length > 0 && <Divider />}
      <View style={styles.exposure}>
        {exposureValues.map(({ name, value }, index) => (
          <View key={name} accessible style={[styles.exposureValue, index > 0 && styles.separated]}>
            <Text variant="caption" color="secondaryText" isCentered>
              {name}
            </Text>
            <Text variant="label" isCentered hasTabularDigits>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function FileCard({
  file,
  metadata,
}: {
  file: RemoteFile;
  metadata: PhotoMetadata | undefined;
}): ReactElement {
  const server = useShareServer(file.shareId);
  const shareName = server?.shares.find(({ id }) => id === file.shareId)?.name;
  const dimensions = metadata ? listDimensionLabels(metadata) : [];
  return (
    <Card>
      <InfoRow
        icon="document-outline"
        title={getFileName(file.path)}
        detail={joinDetails([...dimensions, formatBytes(file.size)])}
      >
        <Tag label={getExtension(file.path).toUpperCase()} />
      </InfoRow>
      {server && (
        <>
          <Divider />
          <InfoRow
            icon="folder-outline"
            title={server.displayName}
            detail={[shareName, getParentPath(file.path)].filter(Boolean).join('/')}
          />
        </>
      )}
    </Card>
  );
}

/** The coordinates always show, because a map without internet access stays blank silently. */
export function LocationCard({
  metadata: { lat, lon },
}: {
  metadata: PhotoMetadata;
}): ReactElement | null {
  const styles = useStyles();
  const { MapView, logError } = useAdapters();
  if (lat === null || lon === null) return null;
  return (
    <Card>
      {MapView && (
        <ErrorBoundary
          fallback={null}
          onError={(error) => logError('The map failed to load', error)}
        >
          <View
            accessible
            role="img"
            aria-label="Map with a pin where the photo was taken"
            style={styles.map}
          >
            <MapView latitude={lat} longitude={lon} />
          </View>
        </ErrorBoundary>
      )}
      <InfoRow icon="location-outline" title={formatCoordinates(lat, lon)} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { padding: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1, gap: 1 },
  exposure: { flexDirection: 'row', flexWrap: 'wrap' },
  exposureValue: {
    flexGrow: 1,
    minWidth: '33%',
    marginVertical: 10,
    paddingHorizontal: spacing.sm,
  },
  separated: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  map: { height: MAP_HEIGHT, backgroundColor: colors.fill },
}));
