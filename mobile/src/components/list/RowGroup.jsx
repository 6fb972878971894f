import { Children, Fragment } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

/** Rows with a divider between them. On a sheet it stands alone; ListSection puts it on a card. */
export function RowGroup({ children, ...props }) {
  return (
    <View {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
