import { Platform } from 'react-native';

const DISMISSAL_ANIMATION_MS = 600;

/**
 * iOS pickers report their result before their dismissal animation starts. Until it ends, iOS can neither
 * present a modal nor dismiss the one that presented the picker.
 */
export async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, DISMISSAL_ANIMATION_MS));
}
