import { Scene } from '@/components/illustrations/scenes/Scene';
import { GradientCard } from '@/components/ui/GradientCard';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';

export function ArchiveBanner({ title, message }) {
  return (
    <GradientCard hues={['teal', 'blue']} className="items-center gap-1 pb-5">
      <Scene name="archive" height={104} />
      <Heading variant="heading" className="mt-2 text-center">
        {title}
      </Heading>
      <Text className="text-center">{message}</Text>
    </GradientCard>
  );
}
