import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { authenticateUser, getEnrolledType } from '@/adapters/biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

describe('authenticateUser', () => {
  it('offers neither the device passcode nor weak biometrics', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    await authenticateUser();

    expect(authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }),
    );
  });

  it('resolves to false when the user cancels', async () => {
    authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await authenticateUser()).toBe(false);
  });
});

describe('getEnrolledType', () => {
  it.each(['NONE', 'SECRET', 'BIOMETRIC_WEAK'])('resolves to null at level %s', async (level) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

    expect(await getEnrolledType()).toBeNull();
  });

  it.each([
    ['face', [AuthenticationType.FACIAL_RECOGNITION]],
    ['fingerprint', [AuthenticationType.FACIAL_RECOGNITION, AuthenticationType.FINGERPRINT]],
  ])('resolves to %s for hardware types %j', async (expectedType, hardwareTypes) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    supportedAuthenticationTypesAsync.mockResolvedValue(hardwareTypes);

    expect(await getEnrolledType()).toBe(expectedType);
  });
});
