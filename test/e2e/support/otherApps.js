/** Reserved for fiction. */
export const MAPPING_PHONE = '+1 202 555 0100';

/** Runs in the page. Nothing leaves it: links and shares are only noted, or fail if `missing`. */
function standIn({ mappingPhone, missing }) {
  const note = (kind) => (handed) => {
    if (missing) throw new Error('No app for this');
    window.handedOver.push({ [kind]: handed.text ?? handed });
  };
  Object.assign(window, { mappingPhone, handedOver: [], open: note('link') });
  navigator.share = async (content) => note('shared')(content);
}

/** Restarts the app among stand-ins for the phone's other apps. Gives a reader of what they got. */
export async function standInForOtherApps(page, options = {}) {
  await page.addInitScript(standIn, options);
  await page.reload();
  return () => page.evaluate(() => window.handedOver);
}
