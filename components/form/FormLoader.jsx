import { goBack } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { CloseButton } from '@/components/ui/buttons/CloseButton';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';

/**
 * Renders `children(...data)` once `queries` have loaded a form's initial values. Unlike
 * QueryBoundary, it keeps the form and its draft mounted if a later refetch fails.
 */
export function FormLoader({ queries, children }) {
  if (queries.every((query) => query.data !== undefined)) {
    return children(...queries.map((query) => query.data));
  }
  return (
    <Screen headerLeft={<CloseButton onPress={goBack} />}>
      <QueryBoundary queries={queries}>{children}</QueryBoundary>
    </Screen>
  );
}
