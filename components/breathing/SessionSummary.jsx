import { View } from 'react-native';

import { SessionMessage } from '@/components/breathing/SessionMessage';
import { CheckInButtons } from '@/components/feelings/CheckInButtons';
import { goBack } from '@/components/navigation/routeActions';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/cards/Card';
import { Heading } from '@/components/ui/text/Heading';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function SessionSummary({ cycleCount, onRestart }) {
  const title = 'All done';
  const description = `You took ${cycleCount} slow breaths.`;
  useAnnouncement(`${title}. ${description}`);

  return (
    <>
      <SessionMessage title={title} description={description} />
      <Card className="bg-background p-0">
        <Heading className="px-4 pt-3">How do you feel now?</Heading>
        <CheckInButtons />
      </Card>
      <View className="flex-row flex-wrap gap-2.5">
        <Button variant="inset" label="Go again" className="min-w-32 grow" onPress={onRestart} />
        <Button label="Done" className="min-w-32 grow" onPress={goBack} />
      </View>
    </>
  );
}
