import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { MoodField } from '@/components/feelings/MoodField';
import { FormScreen } from '@/components/form/FormScreen';
import { MultipleChoiceField } from '@/components/form/MultipleChoiceField';
import { TextField } from '@/components/form/TextField';
import { openHelp } from '@/components/navigation/routeActions';
import { Callout } from '@/components/ui/cards/Callout';
import { Footnote } from '@/components/ui/text/Footnote';
import { Text } from '@/components/ui/text/Text';
import {
  EMOTION_TAG_LABELS,
  MAX_CHECK_IN_NOTE_LENGTH,
  MIN_MOOD,
  TOPIC_TAG_LABELS,
} from '@/constants/feelings';
import { VISIBILITY_NOTICE } from '@/constants/notices';
import { useAddCheckIn } from '@/hooks/feelings/useCheckIns';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { moodCheckInSchema } from '@/schemas/moodCheckIn';

function HelpCallout() {
  return (
    <Callout
      hue="orange"
      icon={LifeBuoy}
      title="That sounds really hard"
      action={{ label: 'Get help', onPress: openHelp }}
    >
      <Text>You don’t have to deal with it alone. There are people who will listen.</Text>
    </Callout>
  );
}

/** Adds a check-in. With an `initialMood` of `null`, no mood is selected. */
export function CheckInForm({ initialMood }) {
  const addCheckIn = useAddCheckIn();
  const form = useSchemaForm(moodCheckInSchema, { mood: initialMood, tags: [], note: '' });
  const mood = useWatch({ control: form.control, name: 'mood' });

  return (
    <FormScreen title="Check in" form={form} onSubmit={addCheckIn} successMessage="Check-in saved">
      <View className="gap-2.5">
        <MoodField name="mood" />
        {mood === MIN_MOOD && <HelpCallout />}
      </View>
      <MultipleChoiceField
        name="tags"
        label="Which words fit? (optional)"
        labels={EMOTION_TAG_LABELS}
      />
      <MultipleChoiceField
        name="tags"
        label="What’s it about? (optional)"
        labels={TOPIC_TAG_LABELS}
      />
      <TextField
        name="note"
        label="Note (optional)"
        placeholder="What’s on your mind?"
        maxLength={MAX_CHECK_IN_NOTE_LENGTH}
        multiline
      />
      <Footnote>{VISIBILITY_NOTICE}</Footnote>
    </FormScreen>
  );
}
