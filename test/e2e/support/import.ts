// Imports a list through the screens.

/** Taps the button that opens the file picker, and picks a file with this content. */
export async function chooseFile(app, button, content, name = 'list.csv') {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (
    await choosing
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Ends on the list of what was imported. */
export async function importList(app, kind, content) {
  await app.go('Import and export');
  await app.row(`Import ${kind}`).click();
  await chooseFile(app, 'Choose a file', content);
  await app.tap('Import');
  await app.tap(`See ${kind}`);
}
