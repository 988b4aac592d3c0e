export type PickerProps<Value> = {
  value: Value | null | undefined;
  subtitle?: string;
  onSelect: (value: Value) => void;
  onClose: () => void;
};
