import { object } from 'yup';
import { editPalms } from '../../../domain/changes/palmChanges.js';
import { parseNumber } from '../../../domain/numbers.js';
import { ageInYears } from '../../../domain/palms/age.js';
import { findPalm } from '../../../domain/palms/grove.js';
import { fieldsFromInputs, PALM_INPUTS } from '../../../domain/palms/inputs.js';
import { idOfHit, scanPalms } from '../../../domain/palms/scan.js';
import { PALM_FIELDS } from '../../../domain/records/palmFields.js';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import NumberField from '../../components/NumberField';
import { useForm } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useToday.js';
import { useGrove, useIsOwner, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import PalmField from './PalmField';

const schema = object({ number: PALM_FIELDS.number, ...PALM_INPUTS });

export default function PalmEditorScreen({ route }) {
  const { t } = useWords();
  const { store } = useUser();
  const isOwner = useIsOwner();
  const today = useToday();
  const { farmId, palmId } = route.params;
  const grove = useGrove(farmId);
  const palm = findPalm(grove, palmId);

  const holderOf = (number) =>
    number !== palm.number && scanPalms(grove, { number: (own) => own === number })[0];

  const form = useForm({
    schema,
    initialValues: {
      number: String(palm.number),
      health: palm.health,
      variety: palm.variety ?? '',
      age: String(ageInYears(palm.plantedOn, today) ?? ''),
      notes: palm.notes,
    },
    onSave(_all, changed) {
      const holder = holderOf(changed.number);
      const swap = holder ? [{ id: idOfHit(holder), number: palm.number }] : [];
      return store.write(
        editPalms(farmId, [{ id: palmId, ...fieldsFromInputs(changed, today) }, ...swap]),
      );
    },
  });

  const holder = holderOf(parseNumber(form.values.number));
  const number = String(palm.number);
  return (
    <FormScreen
      form={form}
      title={t('palms.editTitle', { number })}
      saveLabel={holder ? t('palms.swap') : undefined}
    >
      <Card>
        {Object.keys(PALM_INPUTS).map((name) => (
          <PalmField key={name} name={name} form={form} grove={grove} />
        ))}
      </Card>
      {isOwner && (
        <Card>
          <NumberField
            whole
            label={t('palms.number')}
            hint={t('palms.numberHint')}
            {...form.field('number')}
          />
          <Banner
            tone="warning"
            message={holder && t('palms.numberTaken', { taken: String(holder.number), number })}
          />
        </Card>
      )}
    </FormScreen>
  );
}
