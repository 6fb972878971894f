import { addMonths } from "date-fns/addMonths";
import { endOfDay } from "date-fns/endOfDay";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getISODay } from "date-fns/getISODay";
import { isSameDay } from "date-fns/isSameDay";
import { setDate } from "date-fns/setDate";
import { setISODay } from "date-fns/setISODay";
import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { IconButton, useTheme } from "react-native-paper";

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const CELL_WIDTH_PCT = 100 / ISO_WEEKDAYS.length;

function DayCell({ date, locale, isSelected, isDisabled, onPress }) {
  const { colors } = useTheme();
  const leadingCellCount = date.getDate() === 1 ? getISODay(date) - 1 : 0;
  return (
    <Pressable
      role="button"
      aria-label={date.toLocaleDateString(locale, { dateStyle: "long" })}
      aria-pressed={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, { marginLeft: `${leadingCellCount * CELL_WIDTH_PCT}%` }]}
    >
      <Text
        style={[
          styles.day,
          { color: isDisabled ? colors.outline : colors.onSurface },
          isSelected && { color: colors.onPrimary, backgroundColor: colors.primary },
        ]}
      >
        {date.getDate()}
      </Text>
    </Pressable>
  );
}

export function Calendar({ value, range, locale, onChange }) {
  const { colors } = useTheme();
  const [visibleMonth, setVisibleMonth] = useState(value);
  const dates = Array.from({ length: getDaysInMonth(visibleMonth) }, (_, index) =>
    setDate(visibleMonth, index + 1),
  );

  return (
    <View>
      <View style={styles.header}>
        <Text style={[styles.month, { color: colors.onSurface }]}>
          {visibleMonth.toLocaleDateString(locale, { month: "long", year: "numeric" })}
        </Text>
        <IconButton
          icon="chevron-left"
          iconColor={colors.primary}
          accessibilityLabel="Previous month"
          disabled={startOfDay(dates[0]) <= range.start}
          onPress={() => setVisibleMonth(addMonths(visibleMonth, -1))}
        />
        <IconButton
          icon="chevron-right"
          iconColor={colors.primary}
          accessibilityLabel="Next month"
          disabled={endOfDay(dates.at(-1)) >= range.end}
          onPress={() => setVisibleMonth(addMonths(visibleMonth, 1))}
        />
      </View>
      <View style={styles.grid}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Text key={weekday} style={[styles.weekday, { color: colors.onSurfaceVariant }]}>
            {setISODay(value, weekday).toLocaleDateString(locale, { weekday: "short" })}
          </Text>
        ))}
        {dates.map((date) => (
          <DayCell
            key={date.getDate()}
            date={date}
            locale={locale}
            isSelected={isSameDay(date, value)}
            isDisabled={endOfDay(date) < range.start || startOfDay(date) > range.end}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingLeft: 12 },
  month: { flex: 1, fontSize: 17, fontWeight: "600" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  weekday: {
    width: `${CELL_WIDTH_PCT}%`,
    paddingBottom: 4,
    fontSize: 12,
    fontWeight: "600",
    textAlign: "center",
    textTransform: "uppercase",
  },
  cell: { width: `${CELL_WIDTH_PCT}%`, height: 44, alignItems: "center", justifyContent: "center" },
  day: { width: 36, borderRadius: 18, fontSize: 17, lineHeight: 36, textAlign: "center" },
});
