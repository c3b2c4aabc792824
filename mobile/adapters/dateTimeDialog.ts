/** A picker that is open while it is mounted. Values are wall-clock text, free of time zones. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode, `HH:MM` in time mode. */
  value: string;
  /** `YYYY-MM-DD`. */
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
