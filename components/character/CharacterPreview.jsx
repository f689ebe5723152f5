import Shuffle from 'lucide-react-native/icons/shuffle';
import { useWindowDimensions, View } from 'react-native';

import { CharacterPortrait } from '@/components/illustrations/character/CharacterPortrait';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { GradientCard } from '@/components/ui/cards/GradientCard';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { describeAppearance } from '@/lib/character';

const PORTRAIT_WIDTH_TO_WINDOW_HEIGHT = 0.21;
// Leaves space for the nickname field between the preview and the keyboard.
const PORTRAIT_WIDTH_WITH_KEYBOARD = 48;

export function CharacterPreview({ appearance, onShuffle }) {
  const { height: windowHeight } = useWindowDimensions();
  const portraitWidth = useIsKeyboardVisible()
    ? PORTRAIT_WIDTH_WITH_KEYBOARD
    : Math.round(windowHeight * PORTRAIT_WIDTH_TO_WINDOW_HEIGHT);

  return (
    <GradientCard hues={['blue', 'purple']} className="items-center">
      <View accessible role="img" aria-label={`Your character. ${describeAppearance(appearance)}`}>
        <CharacterPortrait character={appearance} width={portraitWidth} />
      </View>
      <IconButton
        label="Shuffle"
        icon={Shuffle}
        onPress={onShuffle}
        className="absolute bottom-3 right-3 bg-background"
      />
    </GradientCard>
  );
}
