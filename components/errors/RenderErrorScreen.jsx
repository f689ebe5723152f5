import { FatalErrorScreen } from '@/components/errors/FatalErrorScreen';
import { AppThemeProvider } from '@/context/AppThemeProvider';

/** expo-router renders this in place of the root layout, outside that layout's providers. */
export function RenderErrorScreen({ retry }) {
  return (
    <AppThemeProvider>
      <FatalErrorScreen
        title="Something went wrong"
        message="It wasn’t anything you did. Everything you saved is still here."
        onRetry={retry}
      />
    </AppThemeProvider>
  );
}
