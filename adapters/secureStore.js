import * as SecureStore from 'expo-secure-store';

// This Keychain class keeps the values from migrating to another device.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function getItem(key) {
  return SecureStore.getItemAsync(key, OPTIONS);
}

export function setItem(key, value) {
  return SecureStore.setItemAsync(key, value, OPTIONS);
}

export function deleteItem(key) {
  return SecureStore.deleteItemAsync(key, OPTIONS);
}
