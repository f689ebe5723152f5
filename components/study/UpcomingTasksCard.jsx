import { ScrollView, View } from 'react-native';

import { openTaskForm } from '@/components/navigation/routeActions';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Card } from '@/components/ui/cards/Card';
import { SceneHeader } from '@/components/ui/cards/SceneHeader';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { UPCOMING_DAY_COUNT } from '@/constants/study';
import { mergeClassNames } from '@/lib/classNames';
import { formatCount, formatIsoString } from '@/lib/format';

const MAX_DOT_COUNT = 3;

function formatDueCount(taskCount) {
  return taskCount === 0 ? 'Nothing due' : `${formatCount(taskCount, 'task')} due`;
}

function TaskDots({ taskCount, className }) {
  return (
    <View className="mt-0.5 h-1.5 flex-row gap-0.5">
      {Array.from({ length: Math.min(taskCount, MAX_DOT_COUNT) }, (_, index) => (
        <View key={index} className={mergeClassNames('h-1.5 w-1.5 rounded-full', className)} />
      ))}
    </View>
  );
}

function DayButton({ date, taskCount, isToday }) {
  return (
    <Touchable
      aria-label={`${formatIsoString(date, 'EEE d MMMM')}: ${formatDueCount(taskCount)}`}
      accessibilityHint="Adds a task for this day"
      onPress={() => openTaskForm({ due: date })}
      className={mergeClassNames(
        'grow items-center rounded-b-xl rounded-t-[23px] px-1 pb-2 pt-3',
        isToday ? 'bg-primary' : 'bg-background',
      )}
    >
      <Text variant="footnote" color={isToday ? 'primary-foreground' : 'muted-foreground'}>
        {formatIsoString(date, 'EEE')}
      </Text>
      <Text weight="bold" color={isToday ? 'primary-foreground' : 'foreground'}>
        {formatIsoString(date, 'd')}
      </Text>
      <TaskDots taskCount={taskCount} className={isToday ? 'bg-background' : 'bg-primary'} />
    </Touchable>
  );
}

/** `dailyTaskCounts` is `[{ date, taskCount }]`, starting with today. */
export function UpcomingTasksCard({ dailyTaskCounts }) {
  const totalCount = dailyTaskCounts.reduce((sum, { taskCount }) => sum + taskCount, 0);

  return (
    <Card hue="amber" className="gap-3 px-0 py-3">
      <SceneHeader scene="planner" sceneHeight={72} className="pl-4 pr-1">
        <Text variant="caption" weight="semibold" color="amber">
          Next {UPCOMING_DAY_COUNT} days
        </Text>
        <Heading variant="heading">{formatDueCount(totalCount)}</Heading>
        <Text variant="caption" color="muted-foreground">
          Tap a day to add a task
        </Text>
      </SceneHeader>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-1 px-3"
      >
        {dailyTaskCounts.map(({ date, taskCount }, index) => (
          <DayButton key={date} date={date} taskCount={taskCount} isToday={index === 0} />
        ))}
      </ScrollView>
    </Card>
  );
}
