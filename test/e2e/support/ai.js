import { newId, newMember } from '../../../dev/sample/records.js';
import { describePalms } from '../../support/assistant.js';
import { stroke } from './touch.js';
import { atFarmHome, deskWithFarm } from './user.js';

/** From Farm home. */
export async function openTool(user, titleKey) {
  await user.text('tools.title').tap();
  await user.text(titleKey).tap();
}

/** Has the network refuse one function. Gives a way to let it through again. */
export async function refuseCalls(page, name) {
  await page.route(`**/${name}`, (route) => route.abort('connectionrefused'));
  return () => page.unroute(`**/${name}`);
}

export async function say(user, text) {
  await user.field('assistant.message').fill(text);
  await user.tap('assistant.send');
}

/** Runs in the page, in place of the browser's recogniser. It hears `window.heard`, or is denied. */
function scriptSpeech(isPresent) {
  class Recogniser extends EventTarget {
    emit(type, fields) {
      this.dispatchEvent(Object.assign(new Event(type), fields));
    }
    hear(transcript, isFinal) {
      this.emit('result', {
        resultIndex: 0,
        results: [Object.assign([{ transcript }], { isFinal })],
      });
    }
    start() {
      if (window.heard) return this.hear(window.heard.split(' ')[0], false);
      this.emit('error', { error: 'not-allowed' });
      this.emit('end');
    }
    stop() {
      if (window.heard) this.hear(window.heard, true);
      this.emit('end');
    }
  }
  window.SpeechRecognition = window.webkitSpeechRecognition = isPresent ? Recogniser : undefined;
}

/** At the assistant of a farm with 40 palms: 1 to 25 are Khalas, and palm 4 is dead. */
export async function atAssistant(openPhone, { language, hasRecogniser = true } = {}) {
  const { desk, farmId } = await deskWithFarm(40);
  await describePalms(desk, farmId, { '1-25': { variety: 'khalas' }, 4: { health: 'dead' } });
  await desk.write(newMember(newId(), { name: 'Yusuf Khan', farmIds: [farmId] }));
  await desk.sync();
  const user = await atFarmHome(openPhone, desk, { language });
  await user.page.evaluate(scriptSpeech, hasRecogniser);
  await user.text('assistant.title').tap();
  return { user, desk, farmId };
}

/** Holds the microphone while `words` are said and until `holdUntil` is over. */
export async function holdToTalk(user, words, holdUntil) {
  await user.page.evaluate((heard) => (window.heard = heard), words);
  const button = user.button('assistant.holdToTalk');
  await button.tap({ trial: true });
  const { x, y } = await button.boundingBox();
  const thumb = [x + 26, y + 26];
  await stroke(user.page, [[thumb, thumb]], { holdUntil });
}
