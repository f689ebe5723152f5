import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export async function checkAvailability() {
  return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
}

export async function authenticateUser() {
  const result = await authenticateAsync({
    promptMessage: 'Unlock Alcove',
    cancelLabel: 'Use PIN',
    // Other people often know the device passcode, so it must not unlock the app.
    disableDeviceFallback: true,
    fallbackLabel: '',
    biometricsSecurityLevel: 'strong',
  });
  return result.success;
}
