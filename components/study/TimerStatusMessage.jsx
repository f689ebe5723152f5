import { View } from 'react-native';

import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const PAUSED_MESSAGE = { title: 'Paused', description: 'Carry on when you’re ready.' };
const STATUS_MESSAGES = {
  focus: {
    running: { title: 'Time to focus', description: 'One thing at a time.' },
    paused: PAUSED_MESSAGE,
    finished: { title: 'You did it', description: 'Now give your brain a rest.' },
  },
  break: {
    running: { title: 'Time for a break', description: 'Stretch, or get a drink.' },
    paused: PAUSED_MESSAGE,
    finished: { title: 'Break finished', description: 'Go again, or stop for today.' },
  },
};

export function TimerStatusMessage({ kind, status }) {
  const { title, description } = STATUS_MESSAGES[kind][status];
  useAnnouncement(title);

  return (
    // As tall as the TimerPresetPicker that it replaces, so that the buttons below do not move.
    <View className="min-h-[87px] justify-center gap-0.5">
      <Heading level={3} variant="heading" className="text-center">
        {title}
      </Heading>
      <Text color="muted-foreground" className="text-center">
        {description}
      </Text>
    </View>
  );
}
