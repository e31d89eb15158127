import { readFile } from 'node:fs/promises';

/** Clicks the text `label`, and returns the file that the share sheet's stand-in downloads. */
export async function downloadFile(page, label) {
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText(label).last().click()]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'text/plain',
    buffer: await readFile(await download.path()),
  };
}

/** Clicks the text `label`, and picks `file`: a path or `{ name, mimeType, buffer }`. */
export async function pickFile(page, label, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByText(label).last().click(),
  ]);
  await chooser.setFiles(file);
}
