import { PortalHost } from '@rn-primitives/portal';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LockGate } from '@/components/lock/LockGate';
import { RootStack } from '@/components/navigation/RootStack';
import { FocusTimerMonitor } from '@/components/study/FocusTimerMonitor';
import { ToastHost } from '@/components/ui/feedback/ToastHost';
import { AppThemeProvider } from '@/context/AppThemeProvider';
import { ConfirmationProvider } from '@/context/ConfirmationProvider';
import { DatabaseProvider } from '@/context/DatabaseProvider';
import { QueryProvider } from '@/context/QueryProvider';
import { useCachedFileCleanup } from '@/hooks/data/useCachedFileCleanup';
import { useAppFonts } from '@/hooks/useAppFonts';

export { RenderErrorScreen as ErrorBoundary } from '@/components/errors/RenderErrorScreen';

export default function RootLayout() {
  useCachedFileCleanup();
  const areFontsReady = useAppFonts();
  if (!areFontsReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <AppThemeProvider>
        <DatabaseProvider>
          <QueryProvider>
            <LockGate>
              <ConfirmationProvider>
                <RootStack />
                <PortalHost />
                <ToastHost />
                <FocusTimerMonitor />
              </ConfirmationProvider>
            </LockGate>
          </QueryProvider>
        </DatabaseProvider>
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}
