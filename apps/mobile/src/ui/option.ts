export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  disabled?: boolean;
}

/** The props shared by every control that picks one of several options. */
export interface SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
