import { useState } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { CountCard } from '@/components/summary/CountCard';
import { NoteCard } from '@/components/summary/NoteCard';
import { PeriodsCard } from '@/components/summary/PeriodsCard';
import { QuestionsCard } from '@/components/summary/QuestionsCard';
import { ShareSummaryButton } from '@/components/summary/ShareSummaryButton';
import { SummaryHeader } from '@/components/summary/SummaryHeader';
import { SummaryOptions } from '@/components/summary/SummaryOptions';
import { ListBody } from '@/components/ui/layout/ListBody';
import { Footnote } from '@/components/ui/text/Footnote';
import { Heading } from '@/components/ui/text/Heading';
import { SUMMARY_LABELS, SUMMARY_NOTICE } from '@/constants/summary';
import { buildSummary } from '@/lib/summary/buildSummary';

const DEFAULT_OPTIONS = { includesQuestions: true, includesNotes: false };

export function SummaryBody({ periods, dayLogs, questions, today }) {
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const summary = buildSummary({ periods, dayLogs, questions, options, today });

  return (
    <>
      <ListBody
        ListHeaderComponent={
          <View className="gap-2.5">
            <SummaryHeader dates={summary.dates} highlights={summary.highlights} />
            <SummaryOptions
              options={options}
              hasQuestions={questions.length > 0}
              onChange={setOptions}
            />
            {summary.questions.length > 0 && <QuestionsCard questions={summary.questions} />}
            <PeriodsCard rows={summary.periodRows} />
            {summary.countTables.map((table) => (
              <CountCard key={table.title} {...table} />
            ))}
            {summary.notes.length > 0 && <Heading className="pt-2">{SUMMARY_LABELS.notes}</Heading>}
          </View>
        }
        data={summary.notes}
        renderItem={({ item }) => <NoteCard note={item} />}
        ListFooterComponent={<Footnote>{SUMMARY_NOTICE}</Footnote>}
      />
      <ScreenFooter>
        <ShareSummaryButton summary={summary} today={today} />
      </ScreenFooter>
    </>
  );
}
