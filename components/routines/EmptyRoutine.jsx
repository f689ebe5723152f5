import { View } from 'react-native';

import { openRoutineItemForm } from '@/components/navigation/routeActions';
import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { Button } from '@/components/ui/buttons/Button';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { TitledCard } from '@/components/ui/cards/TitledCard';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { BulletList } from '@/components/ui/text/BulletList';
import { ROUTINE_STYLES } from '@/constants/routines';
import ROUTINE_SUGGESTIONS from '@/content/routineSuggestions.json';
import { usePopulateRoutine } from '@/hooks/routines/useRoutineItems';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const INTRODUCTIONS = {
  morning: {
    title: 'Start the day your way',
    message: 'List a few small things that help you feel ready for the day.',
  },
  evening: {
    title: 'Wind down for bed',
    message: 'List a few small things that help you feel calm and sleepy.',
  },
  period_day: {
    title: 'Extra care for period days',
    message: 'List what helps you feel comfy and prepared when you have your period.',
  },
  weekly: {
    title: 'Just once a week',
    message: 'List the things that matter but don’t need doing every single day.',
  },
};

export function EmptyRoutine({ kind }) {
  const suggestions = ROUTINE_SUGGESTIONS[kind];
  const populateRoutine = usePopulateRoutine();
  const [addSuggestions] = useAsyncAction(() =>
    populateRoutine({ routineId: kind, labels: suggestions }),
  );

  return (
    <>
      {/* The body contains no control, so a keyboard can scroll it only if it takes focus itself. */}
      <ScrollBody tabIndex={0}>
        <SceneCard {...ROUTINE_STYLES[kind]} {...INTRODUCTIONS[kind]} />
        <TitledCard title="Suggested for you">
          <View className="p-4">
            <BulletList items={suggestions} />
          </View>
        </TitledCard>
      </ScrollBody>
      <ScreenFooter>
        <Button label="Add suggested" className="shrink grow" onPress={addSuggestions} />
        <Button
          label="Add my own"
          variant="secondary"
          className="shrink grow"
          onPress={() => openRoutineItemForm({ kind })}
        />
      </ScreenFooter>
    </>
  );
}
