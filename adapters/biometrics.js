import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

/** Resolves to 'face' or 'fingerprint', or to `null` if no strong biometric is enrolled. */
export async function getEnrolledType() {
  if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) {
    return null;
  }
  // Android lists its hardware, not its enrolments, and its face unlock is rarely of the strong class.
  const hardwareTypes = await supportedAuthenticationTypesAsync();
  return hardwareTypes.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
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
