import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatByteProgress,
  formatPercentage,
  formatRateAndTimeLeft,
  getStatusText,
} from '../../lib/downloads/statusText';
import type { Download, DownloadStatus } from '../../lib/downloads/types';
import { getVideoLabels } from '../../lib/format/videoLabels';
import { useDownloadCommand, useDownloadProgress } from '../../state/downloads';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Text } from '../../ui/Text';
import { GUTTER, spacing } from '../../ui/tokens';
import { Still } from '../shared/artwork/Still';
import { useDownloadActions } from '../shared/download/useDownloadActions';
import { DownloadPie } from './DownloadPie';

const ARTWORK_SIZE = 88;

const WAITING_HINTS: Partial<Record<DownloadStatus, string>> = {
  waitingForServer: 'Continues by itself when the server is back.',
  waitingForWifi: 'Continues by itself when you are on Wi-Fi.',
};

function ProgressText({ download }: { download: Download }): ReactElement {
  const { bytesDone, bytesPerSec } = useDownloadProgress(download);
  const { bytesTotal, status } = download;
  const rateText =
    status === 'downloading' ? formatRateAndTimeLeft(bytesTotal - bytesDone, bytesPerSec) : '';
  return (
    <View style={styles.progress}>
      <Text variant="detail" color="secondaryText" hasTabularDigits>
        <Text variant="detail" weight="bold" hasTabularDigits>
          {formatPercentage(bytesDone, bytesTotal)}
        </Text>
        {` · ${formatByteProgress(bytesDone, bytesTotal)}`}
      </Text>
      <Text variant="detail" weight="semibold" color="accentText" hasTabularDigits>
        {rateText || getStatusText(download)}
      </Text>
    </View>
  );
}

/** The download that is running, or that will run as soon as it can. */
export function ActiveDownloadCard({ download }: { download: Download }): ReactElement {
  const { mutate: runCommand } = useDownloadCommand();
  const [mainAction] = useDownloadActions(download.video);
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, subtitle } = getVideoLabels(download.video);
  const hint = WAITING_HINTS[download.status];
  return (
    <Card isPadded style={styles.card}>
      <View accessible style={styles.summary}>
        <Still subject={{ video: download.video }} width={ARTWORK_SIZE} height={ARTWORK_SIZE}>
          <DownloadPie download={download} side={ARTWORK_SIZE} />
        </Still>
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="detail" color="secondaryText" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          <ProgressText download={download} />
        </View>
      </View>
      {hint && (
        <Text variant="detail" color="secondaryText">
          {hint}
        </Text>
      )}
      <View style={styles.buttons}>
        {mainAction && (
          <Button
            label={mainAction.label}
            icon={mainAction.icon}
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={mainAction.onPress}
          />
        )}
        <Button
          label="Cancel"
          icon="close"
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Cancel this download?"
        message="What has been downloaded so far is deleted from this device."
        confirmLabel="Cancel download"
        cancelLabel="Keep downloading"
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={() => runCommand((downloads) => downloads.removeDownloads([download.id]))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: spacing.lg, gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
  progress: { marginTop: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
