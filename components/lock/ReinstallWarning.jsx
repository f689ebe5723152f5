import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { Button } from '@/components/ui/buttons/Button';
import { Callout } from '@/components/ui/cards/Callout';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { BulletList } from '@/components/ui/text/BulletList';

const PIN_TIPS = [
  'Easy for you to remember',
  'Hard for others to guess, so not your birthday or 1234',
  'Different from the phone’s own passcode',
];

export function ReinstallWarning({ onAccept }) {
  return (
    <ScrollBody>
      <SceneCard
        scene="padlock"
        hue="amber"
        title="A PIN can’t be reset"
        message="If you forget it, the only way back in is to reinstall Alcove. That deletes everything you’ve saved."
      />
      <Callout hue="blue" icon={Lightbulb} title="A good PIN is">
        <BulletList variant="body" items={PIN_TIPS} />
      </Callout>
      <Button label="I understand" onPress={onAccept} className="mt-auto" />
    </ScrollBody>
  );
}
