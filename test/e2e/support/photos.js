/** Taps a camera or gallery button, and hands the browser's file picker a picture. */
export async function givePhoto(user, buttonKey, buffer) {
  const file = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await user.page.screenshot({ type: 'jpeg' })),
  };
  const [chooser] = await Promise.all([user.page.waitForEvent('filechooser'), user.tap(buttonKey)]);
  await chooser.setFiles(file);
}
