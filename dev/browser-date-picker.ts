import type { DatePicker } from '../src/services/date-picker';

const DIALOG_HTML = `
  <form method="dialog" style="display: grid; gap: 16px; font: 18px system-ui">
    <label for="picked-date">Select date</label>
    <input id="picked-date" type="date" required max="9999-12-31" style="font: inherit; padding: 12px">
    <button value="ok" style="font: inherit; padding: 12px">OK</button>
    <button value="cancel" formnovalidate style="font: inherit; padding: 12px">Cancel</button>
  </form>`;

/** Stands in for Android's calendar dialog with the browser's date input. */
export const browserDatePicker: DatePicker = {
  pickDate(initialDate) {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    dialog.style.cssText = 'color-scheme: light dark; border: 0; border-radius: 28px; padding: 24px';
    dialog.innerHTML = DIALOG_HTML;
    const input = dialog.querySelector('input')!;
    input.value = initialDate;
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'ok' ? input.value : null);
      });
    });
  },
};
