import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { IconTile } from '@/components/ui/icons/IconTile';
import { Text } from '@/components/ui/text/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { mergeClassNames } from '@/lib/classNames';

function CheckerBanner() {
  return (
    <Touchable
      onPress={() => router.navigate('/checker')}
      className="flex-row items-center gap-3 rounded-card bg-primary px-4 py-3.5"
    >
      <Icon
        icon={MessageCircleQuestionMark}
        color="primary-foreground"
        size={30}
        strokeWidth={1.75}
      />
      <View className="flex-1">
        <Text variant="heading" color="primary-foreground">
          Is it normal?
        </Text>
        <Text variant="caption" color="primary-foreground">
          Find your question and what to do next
        </Text>
      </View>
      <Icon icon={ChevronRight} color="primary-foreground" size={18} />
    </Touchable>
  );
}

function MenuTile({ title, icon, hue, href }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      className={mergeClassNames(
        'flex-1 items-center rounded-card bg-card py-2',
        isCompactLayout ? 'gap-1 px-1.5' : 'flex-row gap-2.5 pl-2.5 pr-1.5',
      )}
    >
      <IconTile icon={icon} hue={hue} />
      <Text
        variant="caption"
        weight="semibold"
        className={isCompactLayout ? 'text-center' : 'flex-1'}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function LearnMenu() {
  return (
    <View className="gap-2.5">
      <CheckerBanner />
      <View className="flex-row gap-2.5">
        <MenuTile title="Quiz" icon={Lightbulb} hue="amber" href="/quiz" />
        <MenuTile title="Myth busters" icon={Layers} hue="orange" href="/myths" />
      </View>
      <View className="flex-row gap-2.5">
        <MenuTile title="Glossary" icon={BookA} hue="teal" href="/glossary" />
        <MenuTile title="Parents & carers" icon={Users} hue="purple" href="/carers" />
      </View>
    </View>
  );
}
