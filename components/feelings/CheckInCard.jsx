import { View } from 'react-native';

import { MoodIcon } from '@/components/illustrations/MoodIcon';
import { Card } from '@/components/ui/cards/Card';
import { Badge } from '@/components/ui/indicators/Badge';
import { createDeleteItem, OverflowMenu } from '@/components/ui/overlays/OverflowMenu';
import { RowLabel } from '@/components/ui/rows/RowLabel';
import { Text } from '@/components/ui/text/Text';
import { EMOTION_TAG_LABELS, MOOD_LABELS, MOOD_TAG_LABELS } from '@/constants/feelings';
import { useDeleteCheckIn } from '@/hooks/feelings/useCheckIns';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { filterKnownTags } from '@/lib/feelings/moods';
import { formatIsoString } from '@/lib/format';

function TagList({ tags }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {tags.map((tag) => (
        <Badge
          key={tag}
          label={MOOD_TAG_LABELS[tag]}
          hue={tag in EMOTION_TAG_LABELS ? 'blue' : 'teal'}
          className="bg-background"
        />
      ))}
    </View>
  );
}

export function CheckInCard({ checkIn, dateLabel }) {
  const { id, at, mood, note } = checkIn;
  const tags = filterKnownTags(checkIn.tags);
  const timeLabel = formatIsoString(at, 'h:mm aaa');
  const deleteCheckIn = useDeleteCheckIn();
  const confirmAndDelete = useDeleteAction({
    title: 'Delete this check-in?',
    successMessage: 'Check-in deleted',
    onDelete: () => deleteCheckIn(id),
  });

  return (
    <Card className="gap-2.5 py-3">
      <View className="-mr-4 flex-row items-center gap-3">
        <MoodIcon mood={mood} size={42} />
        <RowLabel title={MOOD_LABELS[mood]} subtitle={timeLabel} />
        <OverflowMenu
          itemName={`${dateLabel}, ${timeLabel}`}
          items={[createDeleteItem(confirmAndDelete)]}
        />
      </View>
      {note ? <Text>{note}</Text> : null}
      {tags.length > 0 && <TagList tags={tags} />}
    </Card>
  );
}
