import { FormScreen } from '@/components/form/FormScreen';
import { MultipleChoiceField } from '@/components/form/MultipleChoiceField';
import { TextField } from '@/components/form/TextField';
import { FlowField } from '@/components/tracker/FlowField';
import { Badge } from '@/components/ui/indicators/Badge';
import { DISCOMFORT_LABELS, MAX_DAY_NOTE_LENGTH } from '@/constants/dayLog';
import { FUTURE_DATE_MESSAGE } from '@/constants/tracker';
import { useDayLogDeletion } from '@/hooks/tracker/useDayLogDeletion';
import { useSaveDayLog } from '@/hooks/tracker/useDayLogs';
import { usePeriodSuggestion } from '@/hooks/tracker/usePeriodSuggestion';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatFullDate } from '@/lib/format';
import { findPeriodOnDate, getDayNumber } from '@/lib/tracker/periods';
import { dayLogSchema } from '@/schemas/dayLog';

/** `dayLog` is the stored log for `date`, or `null`. */
export function DayLogForm({ date, dayLog, periods }) {
  const today = useCurrentDate();
  const saveDayLog = useSaveDayLog();
  const deletion = useDayLogDeletion(date);
  const offerSuggestion = usePeriodSuggestion(periods);
  const form = useSchemaForm(
    dayLogSchema,
    dayLog ?? { date, flow: 'none', discomforts: [], note: '' },
  );
  const period = findPeriodOnDate(date, periods, today);

  async function submitDayLog(values) {
    if (date > today) {
      form.setError('root', { message: FUTURE_DATE_MESSAGE });
      return false;
    }
    await saveDayLog(values);
    if (values.flow !== dayLog?.flow) {
      // Not awaited: the form closes, and the offer appears over the calendar.
      offerSuggestion(values);
    }
    return true;
  }

  return (
    <FormScreen
      title={formatFullDate(date, today)}
      form={form}
      onSubmit={submitDayLog}
      successMessage="Log saved"
      deletion={dayLog && { ...deletion, label: 'Delete this day’s log' }}
    >
      {period && (
        <Badge
          hue="purple"
          label={`Period day ${getDayNumber(period, date)}`}
          className="-mb-2 self-center"
        />
      )}
      <FlowField name="flow" />
      <MultipleChoiceField name="discomforts" label="Any discomfort?" labels={DISCOMFORT_LABELS} />
      <TextField
        name="note"
        label="Note"
        placeholder="Anything you want to remember"
        maxLength={MAX_DAY_NOTE_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
