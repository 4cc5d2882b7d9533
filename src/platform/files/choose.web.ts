/** Opens the browser's file chooser, with these attributes on its input. Empty if it is cancelled. */
export function chooseFiles(attributes: Record<string, string>): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari forgets an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...input.files!]);
      input.remove();
    };
    input.click();
  });
}
