import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { RoutinesScreen } from '@/components/routines/RoutinesScreen';
import { DEFAULT_ROUTINE_KIND, ROUTINE_KINDS } from '@/constants/routines';

export default function RoutinesRoute() {
  const { kind = DEFAULT_ROUTINE_KIND } = useLocalSearchParams();
  return ROUTINE_KINDS.includes(kind) ? <RoutinesScreen initialKind={kind} /> : <NotFoundScreen />;
}
