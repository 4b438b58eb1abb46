export type Option<Value> = { value: Value; label: string; detail?: string };

export type SelectionProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};
