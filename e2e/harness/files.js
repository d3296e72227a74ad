/** Presses a button that asks for files, and picks these: each {name, mimeType, buffer}. */
export async function chooseFiles(app, buttonKey, files) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.button(buttonKey).click(),
  ]);
  await chooser.setFiles(files);
}

export const chooseSheet = (app, lines) =>
  chooseFiles(app, 'staff.csv.choose', [
    { name: 'trays.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) },
  ]);
