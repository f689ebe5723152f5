import { secondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { View } from 'react-native';

import { TimerControls } from '@/components/study/TimerControls';
import { TimerDial } from '@/components/study/TimerDial';
import { TimerPresetPicker } from '@/components/study/TimerPresetPicker';
import { TimerStatusMessage } from '@/components/study/TimerStatusMessage';
import { Card } from '@/components/ui/cards/Card';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { DEFAULT_FOCUS_PRESET, TIMER_KINDS } from '@/constants/study';
import { useRemainingSeconds, useTimerStatus } from '@/hooks/study/useCountdown';
import { useFocusMinutes } from '@/hooks/study/useFocusTimer';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { getNextPreset } from '@/lib/study/focusTimer';

function TimerHeader({ hue }) {
  const { data: focusMinutes } = useFocusMinutes(useCurrentDate());
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Heading>Focus timer</Heading>
      {focusMinutes > 0 && (
        <Text variant="caption" weight="semibold" color={hue}>
          {focusMinutes} min today
        </Text>
      )}
    </View>
  );
}

/** `timer` is `null` while idle. */
export function FocusTimerCard({ timer }) {
  const [selectedPreset, setSelectedPreset] = useState(DEFAULT_FOCUS_PRESET);
  const status = useTimerStatus(timer);
  const remainingSeconds = useRemainingSeconds(timer);
  const { kind, plannedMinutes } = timer ?? selectedPreset;
  const { hue } = TIMER_KINDS[kind];

  return (
    <Card hue={hue} className="gap-4">
      <TimerHeader hue={hue} />
      <TimerDial
        kind={kind}
        plannedMinutes={plannedMinutes}
        remainingSeconds={remainingSeconds ?? plannedMinutes * secondsInMinute}
      />
      {status === 'idle' ? (
        <TimerPresetPicker value={selectedPreset} onChange={setSelectedPreset} />
      ) : (
        <TimerStatusMessage kind={kind} status={status} />
      )}
      <TimerControls status={status} nextPreset={getNextPreset(timer, selectedPreset)} />
    </Card>
  );
}
