import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shirt from 'lucide-react-native/icons/shirt';
import Timer from 'lucide-react-native/icons/timer';

import { TitledCard } from '@/components/ui/cards/TitledCard';
import { DividedList } from '@/components/ui/layout/DividedList';
import { IconRow } from '@/components/ui/rows/IconRow';
import { formatCount } from '@/lib/format';

const FEATURES = [
  {
    title: 'Tracker',
    icon: CalendarDays,
    hue: 'purple',
    nounsByTable: { periods: 'period', dayLogs: 'day log' },
  },
  {
    title: 'Feelings',
    icon: CloudSun,
    hue: 'blue',
    nounsByTable: { moodCheckIns: 'check-in', favouriteAffirmations: 'favourite' },
  },
  { title: 'Question box', icon: Inbox, hue: 'orange', nounsByTable: { questions: 'question' } },
  {
    title: 'Routines',
    icon: ListChecks,
    hue: 'green',
    nounsByTable: { routineItems: 'item', routineTicks: 'tick' },
  },
  {
    title: 'Study zone',
    icon: Timer,
    hue: 'amber',
    nounsByTable: { studyTasks: 'task', focusSessions: 'focus session' },
  },
  {
    title: 'Learn',
    icon: BookOpen,
    hue: 'teal',
    nounsByTable: { guideProgress: 'guide', quizAttempts: 'quiz score' },
  },
];

function formatRecordCounts(nounsByTable, recordCounts) {
  const phrases = Object.entries(nounsByTable)
    .filter(([tableName]) => recordCounts[tableName] > 0)
    .map(([tableName, noun]) => formatCount(recordCounts[tableName], noun));
  return phrases.length > 0 ? phrases.join(' · ') : 'Nothing saved';
}

/** `recordCounts` is keyed by table name. */
export function ExportContentsCard({ recordCounts }) {
  return (
    <TitledCard title="What’s in the file">
      <DividedList>
        {FEATURES.map(({ nounsByTable, ...feature }) => (
          <IconRow
            key={feature.title}
            {...feature}
            subtitle={formatRecordCounts(nounsByTable, recordCounts)}
          />
        ))}
        <IconRow
          title="Character and settings"
          subtitle="Your nickname too, but never your PIN"
          icon={Shirt}
          hue="purple"
        />
      </DividedList>
    </TitledCard>
  );
}
