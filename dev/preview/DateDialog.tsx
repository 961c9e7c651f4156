import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../src/services/types';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DateDialog({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <dialog className="date-dialog" ref={showDialog} onCancel={onCancel}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(date);
        }}
      >
        <label>
          {title}
          <input
            type="date"
            required
            min={minimumDate}
            max={maximumDate}
            value={date}
            onChange={event => setDate(event.target.value)}
          />
        </label>
        <button type="submit">OK</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
