import { varietiesOf } from '../../../domain/palms/grove.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';
import { useWorkWords } from '../Work/useWorkWords.js';

const MOST_HINTS = 8;

/** Cards and doubts are put in the app's own words, never the model's. */
export function useChatWords({ grove, crew }) {
  const { t, explain, format } = useWords();
  const { varietyLabel } = usePalmWords();
  const { workIcon, workLabel } = useWorkWords();

  const values = {
    health: (health) => t(`palms.healths.${health}`),
    variety: varietyLabel,
    age: (count) => t('palms.years', { count }),
    notes: (notes) => notes || t('assistant.noNote'),
  };

  const actions = {
    work: ({ type, date, note }) => ({
      icon: workIcon(type),
      title: workLabel(type),
      details: [format.facts(t('work.log'), format.shortDay(date)), note],
    }),
    update(inputs) {
      const [[field, value]] = Object.entries(inputs);
      const title = `${t(`bulk.subjects.${field}`)}: ${format.isolate(values[field](value))}`;
      return { icon: 'layers', title, details: [t('bulk.replaces')] };
    },
    harvest: ({ kg, grade, date }, count) => ({
      icon: 'basket',
      title: format.facts(t('production.kg', { kg }), t(`production.grades.${grade}`)),
      details: [
        format.facts(t('production.log'), format.shortDay(date)),
        count > 1 && t('production.split', { total: kg, each: kg / count }),
      ],
    }),
    task: ({ title, assigneeId, due }) => ({
      icon: 'checkbox',
      title,
      details: [
        format.facts(t('tasks.add'), crew.byId.get(assigneeId)?.name, format.shortDay(due)),
      ],
    }),
  };
  const actionOf = ({ kind, inputs, count }) => actions[kind](inputs, count);

  function palmsOf({ selection, count }) {
    if (!selection) return undefined;
    const which = {
      all: () => t('assistant.allPalms'),
      variety: () => varietyLabel(selection.variety),
      numbers: () => format.leftToRight(format.brief(selection.text)),
    };
    return format.facts(t('common.palmCount', { count }), which[selection.by]());
  }

  function questionOf(doubt) {
    const varieties = varietiesOf(grove).map(({ variety }) => varietyLabel(variety));
    const people = crew.active.map(({ name }) => name);
    const choices = { whichVariety: varieties, whichPalms: varieties, whichPerson: people };
    const names = choices[doubt.code]?.slice(0, MOST_HINTS);
    const hint = names?.length > 0 && t('assistant.onThisFarm', { names: format.facts(...names) });
    return [explain(doubt), names ? hint : t('assistant.sayAgain')].filter(Boolean).join('\n');
  }

  const textOf = ({ doubt, reply }) => (doubt ? questionOf(doubt) : reply.text);

  /** An exchange as the model is reminded of it, with what became of its card. */
  function turnOf(exchange) {
    const { question, card, reply } = exchange;
    const shown =
      card && `[${actionOf(card).title}; ${palmsOf(card) ?? ''}; ${card.outcome ?? 'unconfirmed'}]`;
    return {
      question,
      answer: [textOf(exchange), shown].filter(Boolean).join('\n') || reply.screen,
    };
  }

  return { actionOf, palmsOf, textOf, turnOf };
}
