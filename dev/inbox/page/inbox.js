const REFRESH_MS = 1000;
const KIND_NAMES = { mail: 'E-mail', text: 'Text' };

const list = document.querySelector('main');
const template = document.querySelector('template');
let shown;

/** Strings handed to `append` become text nodes, so nothing in a message is read as markup. */
function withCodesMarked(text) {
  const marked = (code) => Object.assign(document.createElement('mark'), { textContent: code });
  return text.split(/\b(\d{6})\b/).map((part, index) => (index % 2 ? marked(part) : part));
}

function cardOf({ kind, to, subject, text, receivedAt }) {
  const card = template.content.cloneNode(true);
  card.querySelector('.kind').textContent = KIND_NAMES[kind];
  card.querySelector('.to').textContent = to;
  card.querySelector('time').textContent = new Date(receivedAt).toLocaleTimeString();
  card.querySelector('h2').textContent = subject;
  card.querySelector('.text').append(...withCodesMarked(text));
  return card;
}

async function refresh() {
  const json = await fetch('messages')
    .then((response) => response.text())
    .catch(() => null);
  document.querySelector('#stopped').hidden = json !== null;
  // Redrawing an unchanged list would drop the selection of someone copying a code.
  if (json && json !== shown) {
    list.replaceChildren(...JSON.parse(json).map(cardOf));
    shown = json;
  }
  setTimeout(refresh, REFRESH_MS);
}

refresh();
