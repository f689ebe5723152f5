import { View } from 'react-native';

import { ExportContentsCard } from '@/components/data/ExportContentsCard';
import { RestoreButton } from '@/components/data/RestoreButton';
import { CharacterPortrait } from '@/components/illustrations/character/CharacterPortrait';
import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { GradientCard } from '@/components/ui/cards/GradientCard';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { formatIsoString } from '@/lib/format';

function countRecords(recordsByTable) {
  return Object.fromEntries(
    Object.entries(recordsByTable).map(([tableName, records]) => [tableName, records.length]),
  );
}

export function RestorePreview({ exportContent, pickerButton }) {
  const { exportedAt, recordsByTable } = exportContent;
  const [character] = recordsByTable.character;

  return (
    <>
      <ScrollBody>
        <GradientCard hues={['blue', 'purple']} className="flex-row items-center gap-4">
          <CharacterPortrait character={character} width={70} />
          <View className="flex-1">
            <Heading variant="heading">
              {character.nickname ? `${character.nickname}’s things` : 'Your things'}
            </Heading>
            <Text variant="caption" color="muted-foreground" className="mt-1">
              Exported on
            </Text>
            <Text weight="medium">{formatIsoString(exportedAt, "d MMMM yyyy 'at' HH:mm")}</Text>
          </View>
        </GradientCard>
        <ExportContentsCard recordCounts={countRecords(recordsByTable)} />
        {pickerButton}
      </ScrollBody>
      <ScreenFooter>
        <RestoreButton recordsByTable={recordsByTable} />
      </ScreenFooter>
    </>
  );
}
