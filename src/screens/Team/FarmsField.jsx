import Field from '../../components/Field';
import OptionCard from '../../components/OptionCard';
import { useSelector } from '../../hooks/useUser.js';
import { selectFarms } from '../../store/selectors.js';

/** Ticks any number of the user's farms. Its value is their ids. */
export default function FarmsField({ value, onChange, ...field }) {
  const toggle = (id) =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <Field {...field}>
      {useSelector(selectFarms).map(({ id, name }) => (
        <OptionCard
          key={id}
          role="checkbox"
          title={name}
          chosen={value.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Field>
  );
}
