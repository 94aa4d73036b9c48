/** Resolves to `null` when the user cancels. `accept` is the attribute of a file input. */
export const openFileChooser = (accept: string): Promise<File | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept, hidden: true});
    const resolveSelection = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
