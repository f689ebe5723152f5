import { PortalHost } from '@rn-primitives/portal';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootStack } from '@/components/navigation/RootStack';
import { ToastHost } from '@/components/ui/ToastHost';
import { AppThemeProvider } from '@/context/AppThemeProvider';
import { ConfirmationProvider } from '@/context/ConfirmationProvider';
import { DatabaseProvider } from '@/context/DatabaseProvider';
import { QueryProvider } from '@/context/QueryProvider';
import { useAppFonts } from '@/hooks/useAppFonts';

export { RenderErrorScreen as ErrorBoundary } from '@/components/errors/RenderErrorScreen';

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <AppThemeProvider>
        <DatabaseProvider>
          <QueryProvider>
            <ConfirmationProvider>
              <RootStack />
              <PortalHost />
              <ToastHost />
            </ConfirmationProvider>
          </QueryProvider>
        </DatabaseProvider>
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}
