import { View } from 'react-native';

import { SummaryTable } from '@/components/summary/SummaryTable';
import { DividedList } from '@/components/ui/DividedList';
import { Footnote } from '@/components/ui/Footnote';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { TitledCard } from '@/components/ui/TitledCard';

export function SummaryDocument({ summary: { title, subtitle, tables, lists, notice } }) {
  return (
    <>
      <View className="mt-3">
        <Heading variant="title">{title}</Heading>
        <Text color="muted-foreground">{subtitle}</Text>
      </View>
      {tables.length === 0 && (
        <Text variant="reading">No periods or days were logged in this time.</Text>
      )}
      {tables.map((table) => (
        <SummaryTable key={table.title} {...table} />
      ))}
      {lists.map((list) => (
        <TitledCard key={list.title} title={list.title}>
          <DividedList>
            {list.items.map((item, index) => (
              <Text key={index} className="px-4 py-2.5">
                {item}
              </Text>
            ))}
          </DividedList>
        </TitledCard>
      ))}
      <Footnote>{notice}</Footnote>
    </>
  );
}
