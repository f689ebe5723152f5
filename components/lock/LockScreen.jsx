import { useState } from 'react';
import { BackHandler } from 'react-native';

import { StandaloneHelpScreen } from '@/components/help/StandaloneHelpScreen';
import { ForgotPinScreen } from '@/components/lock/ForgotPinScreen';
import { MissingPinScreen } from '@/components/lock/MissingPinScreen';
import { PinReadErrorScreen } from '@/components/lock/PinReadErrorScreen';
import { UnlockScreen } from '@/components/lock/UnlockScreen';
import { useBackgroundListener } from '@/hooks/lock/useBackgroundListener';
import { useBiometricUnlock } from '@/hooks/lock/useBiometricUnlock';
import { useDismissNativeViews } from '@/hooks/lock/useDismissNativeViews';
import { usePinStatus } from '@/hooks/lock/usePinStatus';
import { useHardwareBack } from '@/hooks/useHardwareBack';

/** Remounts in the background, so that the next person cannot see which topics were expanded. */
function ResettingHelpScreen({ onBack }) {
  const [backgroundCount, setBackgroundCount] = useState(0);
  useBackgroundListener(() => setBackgroundCount(backgroundCount + 1));
  return <StandaloneHelpScreen key={backgroundCount} onBack={onBack} />;
}

/** Selects among the screens that need no authentication. None of them uses the router. */
export function LockScreen() {
  const [screenName, setScreenName] = useState('unlock');
  const { data: pinStatus, isError, isSuccess, refetch } = usePinStatus();
  const biometricUnlock = useBiometricUnlock(
    isSuccess && !pinStatus.isCredentialMissing && pinStatus.lockoutSeconds === 0,
  );

  const showUnlock = () => setScreenName('unlock');
  const showHelp = () => setScreenName('help');

  useDismissNativeViews();
  // Without a handler here, the router would close the route behind the lock screen.
  useHardwareBack(() => BackHandler.exitApp());

  if (screenName === 'help') {
    return <ResettingHelpScreen onBack={showUnlock} />;
  }
  if (screenName === 'forgotPin') {
    return (
      <ForgotPinScreen
        biometricType={biometricUnlock?.type}
        onBack={showUnlock}
        onGetHelp={showHelp}
      />
    );
  }
  if (isError) {
    return <PinReadErrorScreen onRetry={() => refetch()} onGetHelp={showHelp} />;
  }
  if (pinStatus?.isCredentialMissing) {
    return <MissingPinScreen onGetHelp={showHelp} />;
  }
  return (
    <UnlockScreen
      biometricUnlock={biometricUnlock}
      onForgotPin={() => setScreenName('forgotPin')}
      onGetHelp={showHelp}
    />
  );
}
