import { LinearGradient } from 'expo-linear-gradient';

import { BreathingCircle } from '@/components/breathing/BreathingCircle';
import { SessionControls } from '@/components/breathing/SessionControls';
import { SessionSetup } from '@/components/breathing/SessionSetup';
import { SessionSummary } from '@/components/breathing/SessionSummary';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { useBreathingSession } from '@/hooks/breathing/useBreathingSession';
import { useThemeColors } from '@/hooks/useThemeColors';

export default function BreathingRoute() {
  const colors = useThemeColors();
  const { session, setCycleCount, startBreathing, pauseBreathing, resetBreathing } =
    useBreathingSession();
  const { status, cycleCount } = session;

  return (
    <Screen title="Breathing">
      <LinearGradient
        colors={[colors.background, colors['teal-surface'], colors['blue-surface']]}
        style={{ flex: 1 }}
      >
        <ScrollBody alwaysBounceVertical={false}>
          <BreathingCircle session={session} />
          {status === 'idle' && (
            <SessionSetup
              cycleCount={cycleCount}
              onCycleCountChange={setCycleCount}
              onStart={startBreathing}
            />
          )}
          {(status === 'running' || status === 'paused') && (
            <SessionControls
              session={session}
              onPause={pauseBreathing}
              onResume={startBreathing}
              onStop={resetBreathing}
            />
          )}
          {status === 'finished' && (
            <SessionSummary cycleCount={cycleCount} onRestart={resetBreathing} />
          )}
        </ScrollBody>
      </LinearGradient>
    </Screen>
  );
}
