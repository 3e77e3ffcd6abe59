/** Opens the browser's file dialog, and gives the files once it has closed. */
export async function chooseFiles(attributes: Record<string, string>): Promise<FileList | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari reports nothing from an input that is not in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return input.files;
}
