export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Shown by `RadioGroup` only. */
  description?: string;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. It is not shown. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}
