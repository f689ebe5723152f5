import { Card } from '@/components/ui/cards/Card';
import { SceneHeader } from '@/components/ui/cards/SceneHeader';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { formatCount } from '@/lib/format';

export function QuestionCountCard({ unaskedCount }) {
  const hasUnasked = unaskedCount > 0;

  return (
    <Card hue="orange">
      <SceneHeader scene="questions" sceneHeight={80} className="gap-1" contentClassName="gap-1">
        <Heading variant="heading">
          {hasUnasked ? `${formatCount(unaskedCount, 'question')} to ask` : 'You’ve asked them all'}
        </Heading>
        <Text variant="caption">
          {hasUnasked
            ? 'There’s no rush. Tick each one once you’ve asked it.'
            : 'Add another whenever you like.'}
        </Text>
      </SceneHeader>
    </Card>
  );
}
