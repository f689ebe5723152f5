import { ScrollView, useWindowDimensions } from 'react-native';

import { PortraitCollage } from '@/components/onboarding/PortraitCollage';
import { ScenePanel } from '@/components/ui/cards/ScenePanel';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const HORIZONTAL_PADDING = 24;
const CONTENT_STYLE = {
  flexGrow: 1,
  justifyContent: 'center',
  paddingHorizontal: HORIZONTAL_PADDING,
};

// The approximate height of the system bars, header, text and footer at the default text size.
const RESERVED_HEIGHT = 520;
const MIN_ILLUSTRATION_HEIGHT = 110;
const MAX_ILLUSTRATION_HEIGHT = 288;
const SCENE_HEIGHT_RATIO = 0.9;

function getIllustrationHeight(windowHeight) {
  const availableHeight = windowHeight - RESERVED_HEIGHT;
  return Math.min(Math.max(availableHeight, MIN_ILLUSTRATION_HEIGHT), MAX_ILLUSTRATION_HEIGHT);
}

export function WelcomeCard({ scene, hue, title, message }) {
  const { width, height } = useWindowDimensions();
  const isCompactLayout = useIsCompactLayout();
  const illustrationHeight = getIllustrationHeight(height);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={CONTENT_STYLE}>
      {scene ? (
        <ScenePanel
          scene={scene}
          hue={hue}
          sceneHeight={illustrationHeight * SCENE_HEIGHT_RATIO}
          style={{ height: illustrationHeight }}
        />
      ) : (
        <PortraitCollage width={width - 2 * HORIZONTAL_PADDING} height={illustrationHeight} />
      )}
      <Heading level={1} variant={isCompactLayout ? 'heading' : 'display'} className="mb-3 mt-6">
        {title}
      </Heading>
      <Text variant={isCompactLayout ? 'body' : 'reading'} color="muted-foreground">
        {message}
      </Text>
    </ScrollView>
  );
}
