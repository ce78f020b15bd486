/** The contract of each platform's date and time picker. Dates are in the device's zone. */
export interface MomentInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  /** The value as text, for a platform whose picker opens from a button. */
  shown: string;
  latest?: Date;
  onChange: (value: Date) => void;
}
