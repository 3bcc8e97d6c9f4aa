/** Props of the platform's control for choosing a local date and time. */
export interface DateTimePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  onChange: (value: Date) => void;
}
