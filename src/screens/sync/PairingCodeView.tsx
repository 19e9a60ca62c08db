import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { formatTimecode } from '../../lib/format/units';
import type { IssuedCode } from '../../services/sync/devices';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { colorsByScheme, radii, spacing } from '../../ui/tokens';
import { useCurrentTime } from './useCurrentTime';

const QR_CODE_SIZE = 184;
// Scanners expect dark modules on a light background, in either colour scheme.
const { text: moduleColor, surface: backgroundColor } = colorsByScheme.light;

interface PairingCodeViewProps {
  issuedCode: IssuedCode;
  onRenew(): void;
}

export function PairingCodeView({ issuedCode, onRenew }: PairingCodeViewProps): ReactElement {
  const { code, link, serverUrl, expiresAt } = issuedCode;
  const remainingSec = (expiresAt - useCurrentTime(1000)) / 1000;
  if (remainingSec <= 0) {
    return (
      <EmptyState
        icon="time-outline"
        title="This code has expired"
        action={{ label: 'Show a new code', onPress: onRenew }}
      />
    );
  }
  return (
    <View style={styles.content}>
      <Text color="secondaryText">
        Scan this with the other device’s camera, or type the address and code in its Settings,
        under Sync and backup.
      </Text>
      <View accessible role="img" aria-label="QR code of the pairing link" style={styles.qrCode}>
        <QRCode
          value={link}
          size={QR_CODE_SIZE}
          color={moduleColor}
          backgroundColor={backgroundColor}
        />
      </View>
      <View style={styles.details}>
        <Text
          selectable
          variant="display"
          hasTabularDigits
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.code}
        >
          {code}
        </Text>
        <Text selectable variant="label" isCentered>
          {serverUrl}
        </Text>
        <Text variant="detail" color="secondaryText" hasTabularDigits isCentered>
          Works once · expires in {formatTimecode(remainingSec)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.xl },
  qrCode: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.lg, backgroundColor },
  details: { gap: spacing.xs },
  code: { letterSpacing: 3 },
});
