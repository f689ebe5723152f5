import { View } from 'react-native';

import { DividedList } from '@/components/ui/DividedList';
import { RowLabel } from '@/components/ui/RowLabel';
import { Text } from '@/components/ui/Text';
import { TitledCard } from '@/components/ui/TitledCard';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

function Cells({ cells: [firstCell, ...otherCells], ...textProps }) {
  return (
    <>
      <Text className="flex-[2]" {...textProps}>
        {firstCell}
      </Text>
      {otherCells.map((cell, index) => (
        <Text key={index} className="flex-1 text-right" {...textProps}>
          {cell}
        </Text>
      ))}
    </>
  );
}

function BodyRow({ cells, columns }) {
  const isCompact = useIsCompactLayout();
  const labelledCells = cells.map((cell, index) => (columns ? `${columns[index]}: ${cell}` : cell));
  const valuesText = labelledCells.slice(1).join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={`${cells[0]}, ${valuesText}`}
      className="flex-row gap-2 px-4 py-2.5"
    >
      {isCompact ? <RowLabel title={cells[0]} subtitle={valuesText} /> : <Cells cells={cells} />}
    </View>
  );
}

export function SummaryTable({ title, columns, rows }) {
  const isCompact = useIsCompactLayout();
  return (
    <TitledCard title={title}>
      {columns && !isCompact && (
        <View aria-hidden className="flex-row gap-2 px-4 pt-2.5">
          <Cells cells={columns} variant="footnote" weight="semibold" color="muted-foreground" />
        </View>
      )}
      <DividedList>
        {rows.map((cells) => (
          <BodyRow key={cells[0]} cells={cells} columns={columns} />
        ))}
      </DividedList>
    </TitledCard>
  );
}
