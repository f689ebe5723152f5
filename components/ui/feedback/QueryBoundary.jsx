import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Renders the loading or error state of `queries`, or else `children(...data)`. */
export function QueryBoundary({ queries, children }) {
  const colors = useThemeColors();
  const failedQueries = queries.filter((query) => query.isError);

  if (failedQueries.length > 0) {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <EmptyState scene="repair" title="Couldn’t load this" message="Nothing has been deleted.">
          <Button
            label="Try again"
            onPress={() => failedQueries.forEach((query) => query.refetch())}
          />
        </EmptyState>
      </ScrollView>
    );
  }
  if (queries.some((query) => query.isPending)) {
    return (
      <View className="grow items-center justify-center p-8">
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading"
          color={colors['muted-foreground']}
        />
      </View>
    );
  }
  return children(...queries.map((query) => query.data));
}
