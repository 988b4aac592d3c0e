import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  container: { gap: 8 },
  calendar: { alignSelf: "center" },
});
