import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";
import { setMinutes } from "date-fns/setMinutes";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { useTheme } from "react-native-paper";

const ROW_OFFSETS = [-2, -1, 0, 1, 2];
const ROW_OPACITY_BY_DISTANCE = [1, 0.6, 0.3];
const ROW_HEIGHT = 36;

function padNumber(number) {
  return String(number).padStart(2, "0");
}

/** `getDate(offset)` returns the date `offset` rows below the selection, or null for no row. */
function SpinnerColumn({ label, getDate, formatDate, onChange }) {
  const { colors } = useTheme();

  function selectRow(offset) {
    const date = getDate(offset);
    if (date) onChange(date);
  }

  return (
    <View role="group" aria-label={label} onWheel={(event) => selectRow(Math.sign(event.deltaY))}>
      {ROW_OFFSETS.map((offset) => {
        const date = getDate(offset);
        if (!date) return <View key={offset} style={styles.row} />;
        const opacity = ROW_OPACITY_BY_DISTANCE[Math.abs(offset)];
        return (
          <Pressable
            key={offset}
            role="button"
            onPress={() => selectRow(offset)}
            style={styles.row}
          >
            <Text style={[styles.text, { color: colors.onSurface, opacity }]}>
              {formatDate(date)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function Spinner({ value, hasDayColumn, locale, is24Hour, onChange }) {
  const { colors } = useTheme();
  const hour = value.getHours();

  function getPeriodDate(offset) {
    const periodHour = hour + 12 * offset;
    return periodHour >= 0 && periodHour < 24 ? setHours(value, periodHour) : null;
  }

  return (
    <View style={styles.spinner}>
      <View style={[styles.selection, { backgroundColor: colors.surfaceVariant }]} />
      {hasDayColumn && (
        <SpinnerColumn
          label="Day"
          getDate={(offset) => addDays(value, offset)}
          formatDate={(date) =>
            date.toLocaleDateString(locale, { weekday: "short", day: "numeric", month: "short" })
          }
          onChange={onChange}
        />
      )}
      <SpinnerColumn
        label="Hour"
        getDate={(offset) => setHours(value, (hour + offset + 24) % 24)}
        formatDate={(date) => (is24Hour ? padNumber(date.getHours()) : date.getHours() % 12 || 12)}
        onChange={onChange}
      />
      <SpinnerColumn
        label="Minute"
        getDate={(offset) => setMinutes(value, (value.getMinutes() + offset + 60) % 60)}
        formatDate={(date) => padNumber(date.getMinutes())}
        onChange={onChange}
      />
      {!is24Hour && (
        <SpinnerColumn
          label="AM or PM"
          getDate={getPeriodDate}
          formatDate={(date) => (date.getHours() < 12 ? "AM" : "PM")}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  selection: { position: "absolute", left: 0, right: 0, height: ROW_HEIGHT, borderRadius: 10 },
  row: { minWidth: 48, height: ROW_HEIGHT, justifyContent: "center", paddingHorizontal: 8 },
  text: { fontSize: 20, fontVariant: ["tabular-nums"], textAlign: "right" },
});
