import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { TaskCard } from '@/components/study/TaskCard';
import { UpcomingTasksCard } from '@/components/study/UpcomingTasksCard';
import { ListBody } from '@/components/ui/layout/ListBody';
import { IconHeading } from '@/components/ui/text/IconHeading';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { groupTasks } from '@/lib/study/planner';

const GROUP_HEADINGS = {
  overdue: { title: 'Overdue', color: 'orange', icon: CalendarClock },
  today: { title: 'Today', color: 'amber', icon: Sun },
  later: { title: 'Later', color: 'blue', icon: CalendarDays },
  undated: { title: 'No date', color: 'purple', icon: StickyNote },
  done: { title: 'Done', color: 'green', icon: CircleCheck },
};

export function TaskList({ tasks, dailyTaskCounts, onEndReached }) {
  const today = useCurrentDate();
  // Unlike a SectionList, a flat list keeps a card mounted when its task changes group.
  const rows = groupTasks(tasks, today).flatMap((group) => [
    { id: `heading-${group.id}`, heading: GROUP_HEADINGS[group.id] },
    ...group.tasks.map((task) => ({ id: task.id, task })),
  ]);

  function renderRow({ item: { heading, task } }) {
    return task ? (
      <TaskCard task={task} today={today} />
    ) : (
      <View className="pt-2.5">
        <IconHeading {...heading} />
      </View>
    );
  }

  return (
    <ListBody
      testID="task-list"
      hasFloatingButton
      data={rows}
      renderItem={renderRow}
      onEndReached={onEndReached}
      ListHeaderComponent={<UpcomingTasksCard dailyTaskCounts={dailyTaskCounts} />}
    />
  );
}
