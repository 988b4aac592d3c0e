import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  container: { gap: 8, paddingHorizontal: 16 },
  calendar: { alignSelf: "center" },
});
