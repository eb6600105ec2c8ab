/**
 * Opens a WhatsApp chat with an E.164 number, the text typed in. The app's own scheme works offline,
 * fails when the app is missing, and shows the text to no web server, none of which wa.me does.
 */
export const chatLink = (phone, text) =>
  `whatsapp://send?phone=${phone.replace('+', '')}&text=${encodeURIComponent(text)}`;
