import { View } from 'react-native';

import { GuideCover } from '@/components/illustrations/covers/GuideCover';
import { Screen } from '@/components/navigation/Screen';
import { CloseButton } from '@/components/ui/buttons/CloseButton';
import { Card } from '@/components/ui/cards/Card';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Text } from '@/components/ui/text/Text';
import help from '@/content/help.json';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** Covers its parent completely, so that the teacher sees only this message. */
export function TeacherCard({ onClose }) {
  const isCompactLayout = useIsCompactLayout();
  useHardwareBack(onClose);

  return (
    <View className="absolute inset-0">
      <Screen title="Please read this" headerLeft={<CloseButton onPress={onClose} />}>
        <ScrollBody>
          <Card hue="amber" className="grow items-center justify-center gap-6 p-6">
            {!isCompactLayout && <GuideCover guideId="school" height={130} />}
            <Text variant={isCompactLayout ? 'title' : 'display'} className="text-center">
              {help.schoolHelp.teacherCard}
            </Text>
          </Card>
        </ScrollBody>
      </Screen>
    </View>
  );
}
