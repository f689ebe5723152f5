import Type from 'lucide-react-native/icons/type';

import { ChoiceSetting } from '@/components/settings/ChoiceSetting';
import { Card } from '@/components/ui/cards/Card';
import { Text } from '@/components/ui/text/Text';

const TEXT_SCALE_OPTIONS = [
  { value: 's', label: 'Small', icon: Type, iconSize: 16 },
  { value: 'm', label: 'Medium', icon: Type, iconSize: 20 },
  { value: 'l', label: 'Large', icon: Type, iconSize: 24 },
  { value: 'xl', label: 'Largest', icon: Type, iconSize: 28 },
];

/** A card that saves the text size setting and shows a sample at that size. */
export function TextSizeControl() {
  return (
    <Card className="p-0">
      <ChoiceSetting name="textScale" label="Text size" options={TEXT_SCALE_OPTIONS} />
      <Card hue="blue" className="mx-4 mb-4 py-3">
        <Text variant="reading">
          Words will look like this. Pick the size that’s easiest to read.
        </Text>
      </Card>
    </Card>
  );
}
