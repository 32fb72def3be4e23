import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Tokens } from '@tracker/core/api/account';
import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'tokens';
// The keychain outlives a reinstall and AsyncStorage does not, so tokens without this marker are stale.
const INSTALL_MARKER = 'installed';

export async function readTokens(): Promise<Tokens | null> {
  const stored = (await AsyncStorage.getItem(INSTALL_MARKER)) && (await SecureStore.getItemAsync(TOKENS_KEY));
  return stored ? (JSON.parse(stored) as Tokens) : null;
}

export async function writeTokens(tokens: Tokens | null): Promise<void> {
  if (!tokens) return SecureStore.deleteItemAsync(TOKENS_KEY);
  await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
}
