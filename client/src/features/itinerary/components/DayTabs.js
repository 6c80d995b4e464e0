import { createDay } from '@kakou/core';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { formatLongDate, formatShortDate, formatShortWeekday } from '../../../utils/formatDates';
import { formatCount } from '../../../utils/formatNumbers';
import { getTabPositionHint } from '../../../utils/getTabPositionHint';

const TAB_WIDTH = 72;
const MAX_DOT_COUNT = 4;

function DayTab({ day, isSelected, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const isChanged = day.changedStopCount > 0;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${formatLongDate(day.date)}, ${formatCount(day.stops.length, 'stop')}${isChanged ? ', needs a look' : ''}`}
      style={[styles.tab, isSelected && styles.selectedTab]}
      {...touchableProps}
    >
      <ThemedText
        variant="badge"
        color={isSelected ? color : 'secondary'}
        maxFontSizeMultiplier={1.2}
      >
        {formatShortWeekday(createDay(day.date).weekday)}
      </ThemedText>
      <ThemedText variant="rowTitle" color={color} maxFontSizeMultiplier={1.2}>
        {formatShortDate(day.date)}
      </ThemedText>
      <View style={styles.marks}>
        {isChanged ? (
          <Icon name="alert-circle" size={14} color={isSelected ? color : 'error'} />
        ) : (
          day.stops
            .slice(0, MAX_DOT_COUNT)
            .map(({ stop }) => <View key={stop.id} style={styles.dot} />)
        )}
      </View>
    </Touchable>
  );
}

export function DayTabs({ days, selectedDay, onSelect }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const tabOffset = SPACING.lg + days.indexOf(selectedDay) * (TAB_WIDTH + SPACING.sm);
  const centeredOffset = Math.max(0, tabOffset - (useWindowDimensions().width - TAB_WIDTH) / 2);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: centeredOffset, animated: false });
  }, [centeredOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {days.map((day, dayIndex) => (
        <DayTab
          key={day.date}
          day={day}
          accessibilityHint={getTabPositionHint(dayIndex, days.length)}
          isSelected={day === selectedDay}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  tab: {
    width: TAB_WIDTH,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  selectedTab: { backgroundColor: colors.primary },
  marks: { height: 14, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: RADII.pill, backgroundColor: colors.star },
}));
