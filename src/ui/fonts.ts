import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { fontFamilies } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [fontFamilies.regular]: Figtree_400Regular,
    [fontFamilies.medium]: Figtree_500Medium,
    [fontFamilies.semibold]: Figtree_600SemiBold,
    [fontFamilies.bold]: Figtree_700Bold,
    [fontFamilies.extrabold]: Figtree_800ExtraBold,
  });
}
