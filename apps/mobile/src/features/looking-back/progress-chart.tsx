import { plural, t } from '@lingui/core/macro';
import type { Day } from '@tidy/domain';
import type { ProgressAgainstPlan } from '@tidy/domain/looking-back';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { calendarDay } from '@/formats/days';
import { Inline, size, space, Stack, stroke, Text, useColors, wash } from '@/ui';
import { stepLine } from './step-line';

/** The dot at the end of the line, for which the plot leaves room on every side. */
const DOT = space.xs;

interface ProgressChartProps {
  progress: ProgressAgainstPlan;
  today: Day;
}

export function ProgressChart({ progress, today }: ProgressChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const plot = { width: Math.max(0, width - 2 * DOT), height: size.chart - 2 * DOT };
  const done = stepLine(progress.done, progress, plot);
  const planned = stepLine(progress.planned, progress, plot);
  const pens = {
    done: { stroke: colors.accent, strokeWidth: stroke.bold },
    planned: { stroke: colors.edge, strokeWidth: stroke.control, strokeDasharray: `${DOT} ${DOT}` },
  };
  const legend = [
    { name: t`Done`, pen: pens.done },
    { name: t`Planned`, pen: pens.planned },
  ];

  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={describe(progress, today)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Inline style={styles.legend}>
          {legend.map(({ name, pen }) => (
            <Inline key={name} gap="xs">
              <Svg width={space.margin} height={DOT}>
                <Path d={`M0 ${DOT / 2}H${space.margin}`} {...pen} />
              </Svg>
              <Caption>{name}</Caption>
            </Inline>
          ))}
        </Inline>
        <Caption>{plural(progress.itemCount, { one: '# item', other: '# items' })}</Caption>
        <Svg width={width} height={size.chart}>
          <G transform={`translate(${DOT} ${DOT})`} fill="none" strokeLinejoin="round">
            <Path d={`M0 ${plot.height}H${plot.width}`} stroke={colors.line} />
            <Path d={`${done.path}V${plot.height}Z`} fill={wash(colors.accent)} />
            <Path d={`${planned.path}H${plot.width}`} {...pens.planned} />
            <Path d={done.path} {...pens.done} />
            <Circle cx={done.end.x} cy={done.end.y} r={DOT} fill={colors.accent} />
          </G>
        </Svg>
        <View style={styles.axis}>
          <Caption>{calendarDay(progress.from, today)}</Caption>
          <Caption atEnd>{calendarDay(progress.to, today)}</Caption>
        </View>
      </View>
      <Text color="soft">{progressSentence(progress)}</Text>
    </Stack>
  );
}

function Caption({ atEnd, children }: { atEnd?: boolean; children: string }) {
  return (
    <Text variant="caption" color="soft" style={[styles.caption, atEnd && styles.atEnd]}>
      {children}
    </Text>
  );
}

function describe(progress: ProgressAgainstPlan, today: Day): string {
  const { doneCount, itemCount, dueByToday } = progress;
  const [from, to] = [calendarDay(progress.from, today), calendarDay(progress.to, today)];
  return t`Progress against plan, from ${from} to ${to}. Done: ${doneCount} of ${itemCount}. Planned by today: ${dueByToday}.`;
}

function progressSentence({ doneCount, itemCount, dueByToday }: ProgressAgainstPlan): string {
  if (doneCount === itemCount) return t`Every item is done.`;
  const lead = doneCount - dueByToday;
  if (lead === 0) return t`You are right on your plan.`;
  return lead > 0
    ? plural(lead, {
        one: 'You are # item ahead of your plan.',
        other: 'You are # items ahead of your plan.',
      })
    : plural(-lead, {
        one: 'The plan is # item further on. It can move to meet you.',
        other: 'The plan is # items further on. It can move to meet you.',
      });
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  caption: { flexShrink: 1 },
  atEnd: { textAlign: 'right' },
  legend: { justifyContent: 'flex-end' },
});
