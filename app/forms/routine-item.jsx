import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { FormLoader } from '@/components/form/FormLoader';
import { RoutineItemForm } from '@/components/routines/RoutineItemForm';
import { ROUTINE_KINDS } from '@/constants/routines';
import { useRoutineItem } from '@/hooks/routines/useRoutineItems';

export default function RoutineItemFormRoute() {
  const { id = null, kind: kindParameter } = useLocalSearchParams();
  const itemQuery = useRoutineItem(id);

  function renderForm(item) {
    const kind = item?.routineId ?? kindParameter;
    if (!ROUTINE_KINDS.includes(kind)) {
      return <NotFoundScreen />;
    }
    return <RoutineItemForm kind={kind} item={item} />;
  }

  return <FormLoader queries={[itemQuery]}>{renderForm}</FormLoader>;
}
