import { View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { DueDateShortcuts } from '@/components/study/DueDateShortcuts';
import { MAX_SUBJECT_LENGTH, MAX_TASK_TITLE_LENGTH } from '@/constants/study';
import { useAddTask, useUpdateTask } from '@/hooks/study/useTasks';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { studyTaskSchema } from '@/schemas/studyTask';

/** Edits `task`, or adds one if it is `null`. `initialDueDate` is the default of a new task, or `null`. */
export function TaskForm({ task, initialDueDate }) {
  const addTask = useAddTask();
  const updateTask = useUpdateTask();
  const form = useSchemaForm(studyTaskSchema, {
    title: task?.title ?? '',
    subject: task?.subject ?? '',
    due: task ? task.due : initialDueDate,
  });

  function saveTask(values) {
    return task ? updateTask({ id: task.id, ...values }) : addTask(values);
  }

  return (
    <FormScreen
      title={task ? 'Edit task' : 'New task'}
      form={form}
      onSubmit={saveTask}
      successMessage="Task saved"
    >
      <TextField
        name="title"
        label="Task"
        placeholder="What do you need to do?"
        maxLength={MAX_TASK_TITLE_LENGTH}
      />
      <TextField
        name="subject"
        label="Subject (optional)"
        placeholder="Maths, science, art…"
        maxLength={MAX_SUBJECT_LENGTH}
      />
      <View className="gap-2.5">
        <DateField name="due" label="Due date" emptyLabel="No date" />
        <DueDateShortcuts name="due" />
      </View>
    </FormScreen>
  );
}
