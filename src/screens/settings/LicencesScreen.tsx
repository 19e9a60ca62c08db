import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { Divider } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GUTTER, MAX_READING_WIDTH, spacing } from '../../ui/tokens';
import { useScreenInsets } from '../../ui/useScreenInsets';
import licences from './licences.json';

type LicensedPackage = (typeof licences.packages)[number];

function RowDivider(): ReactElement {
  return <Divider inset={GUTTER} />;
}

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>): ReactElement {
  const { bottom } = useScreenInsets();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openLicence(licensedPackage: LicensedPackage): void {
    setSelectedPackage(licensedPackage);
    setIsSheetOpen(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Open-source licences" onBack={navigation.goBack} />
      <View style={styles.column}>
        <FlashList
          data={licences.packages}
          keyExtractor={({ name }) => name}
          contentContainerStyle={{ paddingBottom: bottom }}
          ItemSeparatorComponent={RowDivider}
          ListHeaderComponent={
            <Text color="secondaryText" style={styles.introduction}>
              Homereel is built on the work of these projects.
            </Text>
          }
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              hint={item.licence}
              isLink
              onPress={() => openLicence(item)}
            />
          )}
        />
      </View>
      {selectedPackage && (
        <Sheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={selectedPackage.name}
          subtitle={selectedPackage.sourceUrl}
        >
          <Text variant="detail" selectable>
            {licences.texts[selectedPackage.textIndex]}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_READING_WIDTH, alignSelf: 'center' },
  introduction: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
