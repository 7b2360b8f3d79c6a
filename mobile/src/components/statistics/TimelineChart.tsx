import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import type { BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { fonts, spacing, typography, useTheme } from '@/theme';
import { formatCompactCount } from '@/utils/statistics/numberFormats';
import { formatPeriod } from '@/utils/statistics/periods';
import type { TimelinePoint } from '@/utils/statistics/periods';

interface TimelineChartProps {
  points: TimelinePoint[];
  earlierYear: number;
  laterYear: number;
}

const CHART_HEIGHT = 184;
/** Fits a five-character label. Bars beyond the width scroll instead of narrowing. */
const MIN_BAR_SLOT_WIDTH = 50;
/** Built into the chart; it is cropped, to align the bars with the card's content. */
const CHART_PADDING = { left: 10, right: 14 };
const EARLIER_BAR_OPACITY = 0.55;

export function TimelineChart({ points, earlierYear, laterYear }: TimelineChartProps) {
  const { t } = useTranslation('statistics');
  const { localizeSeparators } = useFormatters();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const visibleCount = Math.min(points.length, Math.floor(width / MIN_BAR_SLOT_WIDTH));
  const slotWidth = width / visibleCount;
  const laterIndex = points.findIndex(({ year }) => year === laterYear);
  const data = points.map((point) => ({
    label:
      point.periodGroup === 'financialYear' ? formatPeriod(point, t).slice(2) : String(point.year),
    // A missing count takes a bar of no height, so that `renderBar` can label the gap.
    barValue: point.count ?? 0,
  }));

  function scrollToLaterPeriod() {
    const firstIndex = Math.max(0, laterIndex - visibleCount + 1);
    scrollRef.current?.scrollTo({ x: firstIndex * slotWidth, animated: false });
  }

  function renderBar({ bar, radius }: BarChartRenderBarProps) {
    const { year, count } = points[bar.dataIndex] ?? {};
    const isCompared = year === earlierYear || year === laterYear;
    return (
      <G>
        <Rect
          x={bar.x}
          y={bar.y}
          width={bar.width}
          height={bar.height}
          rx={radius}
          fill={isCompared ? colors.focus : colors.skeleton}
          fillOpacity={year === earlierYear ? EARLIER_BAR_OPACITY : 1}
        />
        <SvgText
          x={bar.x + bar.width / 2}
          y={bar.y - 6}
          textAnchor="middle"
          fontFamily={isCompared ? fonts.bold : fonts.medium}
          fontSize={typography.caption.fontSize}
          fill={isCompared ? colors.text : colors.textSecondary}
        >
          {count === undefined ? '–' : localizeSeparators(formatCompactCount(count))}
        </SvgText>
      </G>
    );
  }

  return (
    <View>
      <View
        testID="timeline-chart"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {visibleCount > 0 && (
          // The chart's own scrolling can rest mid-label, where "179k" would read as "79k".
          <ScrollView
            key={`${laterIndex} ${points.length}`}
            ref={scrollRef}
            horizontal
            snapToInterval={slotWidth}
            onContentSizeChange={scrollToLaterPeriod}
          >
            <View style={[styles.plotFrame, { width: slotWidth * points.length }]}>
              <View style={styles.plot}>
                <BarChart
                  accessibilityLabel={t('timeline.chartLabel', { action: t('timeline.showTable') })}
                  data={data}
                  xKey="label"
                  yKey="barValue"
                  yDomain={[0, Math.max(1, ...data.map(({ barValue }) => barValue))]}
                  width={slotWidth * points.length + CHART_PADDING.left + CHART_PADDING.right}
                  height={CHART_HEIGHT}
                  barRadius={spacing.sm}
                  barWidthRatio={Math.min(0.92, points.length / 4)}
                  renderBar={renderBar}
                  labelStrategy="show"
                  showHorizontalGridLines={false}
                  showYAxisLabels={false}
                  // Hidden labels would still reserve their width.
                  formatYLabel={() => ''}
                  theme={{
                    background: colors.card,
                    plotBackground: colors.card,
                    mutedText: colors.textSecondary,
                    typography: {
                      fontFamily: fonts.medium,
                      axisLabelSize: typography.caption.fontSize,
                    },
                  }}
                />
              </View>
            </View>
          </ScrollView>
        )}
      </View>
      {visibleCount > 0 && points.length > visibleCount && (
        <Text variant="caption" isCentered>
          {t('timeline.scrollHint', { count: points.length })}
        </Text>
      )}
      {points.some(({ count }) => count === undefined) && (
        <Text variant="caption" isCentered>
          {t('timeline.gapHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.xs },
  plotFrame: { overflow: 'hidden' },
  plot: { marginLeft: -CHART_PADDING.left },
});
