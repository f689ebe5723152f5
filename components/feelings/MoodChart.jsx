import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { MOOD_COLORS } from '@/components/illustrations/palette';
import { Text } from '@/components/ui/text/Text';
import { MAX_MOOD } from '@/constants/feelings';
import { MAX_CONSTRAINED_FONT_SCALE, SCREEN_PADDING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatDailyMood } from '@/lib/feelings/moods';
import { formatIsoString } from '@/lib/format';

const CHART_MARGIN = 13;
const MAX_BAR_HEIGHT = 90;
const MIN_BAR_HEIGHT = 5;
const BAR_WIDTH_RATIO = 0.7;

// The wrapper sets the left offset, because BarChart pads two nested views with `initialSpacing`.
function MoodBars({ dailyMoods, width }) {
  const colors = useThemeColors();
  const columnWidth = width / dailyMoods.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const spacing = columnWidth - barWidth;
  const bars = dailyMoods.map(({ meanMood }) =>
    meanMood === null
      ? { value: 0, frontColor: colors.border }
      : { value: meanMood, frontColor: MOOD_COLORS[Math.round(meanMood)] },
  );

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-y-0 right-0"
      style={{ left: spacing / 2 }}
    >
      <BarChart
        data={bars}
        maxValue={MAX_MOOD}
        noOfSections={MAX_MOOD}
        height={MAX_BAR_HEIGHT}
        minHeight={MIN_BAR_HEIGHT}
        yAxisExtraHeight={0}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        barBorderRadius={3}
        barBorderTopLeftRadius={barWidth / 2}
        barBorderTopRightRadius={barWidth / 2}
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
}

// BarChart has no accessibility props, so a labelled column covers each bar.
function DayColumn({ dailyMood, today }) {
  const isToday = dailyMood.date === today;
  return (
    <View
      accessible
      role="img"
      aria-label={formatDailyMood(dailyMood, today)}
      className="flex-1 items-center"
      style={{ paddingTop: MAX_BAR_HEIGHT }}
    >
      <Text
        variant="footnote"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'primary' : 'muted-foreground'}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        className="pt-1.5"
      >
        {formatIsoString(dailyMood.date, 'EEEEE')}
      </Text>
    </View>
  );
}

/** One bar for each of `dailyMoods`. The parent must be a card that spans the screen's column. */
export function MoodChart({ dailyMoods, today }) {
  const { width: windowWidth } = useWindowDimensions();
  const chartWidth = windowWidth - 2 * (SCREEN_PADDING + CHART_MARGIN);
  return (
    <View className="flex-row" style={{ margin: CHART_MARGIN }}>
      <MoodBars dailyMoods={dailyMoods} width={chartWidth} />
      {dailyMoods.map((dailyMood) => (
        <DayColumn key={dailyMood.date} dailyMood={dailyMood} today={today} />
      ))}
    </View>
  );
}
