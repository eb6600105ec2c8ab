import { useState } from 'react';
import { object } from 'yup';
import { createFarm, updateFarm } from '../../../domain/changes/farmChanges.js';
import { FARM_FIELDS, REGIONS } from '../../../domain/records/farms.js';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import NumberField from '../../components/NumberField';
import Section from '../../components/Section';
import TextField from '../../components/TextField';
import { useForm } from '../../hooks/useForm.js';
import { useServices } from '../../hooks/useServices.js';
import { useFarm, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import CurrencyField from './CurrencyField';
import DeleteFarmButton from './DeleteFarmButton';
import SuggestedPicker from './SuggestedPicker';
import { useSuggestions } from './useSuggestions.js';

const schema = object(FARM_FIELDS).pick(['name', 'currency', 'region', 'palmValue']);

export default function FarmEditorScreen({ navigation, route }) {
  const { t } = useWords();
  const { newId } = useServices();
  const { store } = useUser();
  const isNew = !route.params;
  const [farmId] = useState(() => route.params?.farmId ?? newId());
  const farm = useFarm(route.params?.farmId);
  const suggested = useSuggestions(farm?.boundary);

  const form = useForm({
    schema,
    initialValues: {
      name: farm?.name ?? '',
      currency: farm?.currency ?? null,
      region: farm?.region ?? null,
      palmValue: String(farm?.palmValue ?? ''),
    },
    onSave: (all, changed) =>
      store.write(isNew ? createFarm(farmId, all) : updateFarm(farmId, changed)),
  });

  function openMap() {
    const routes = ['FarmHome', 'MapDraw'].map((name) => ({ name, params: { farmId } }));
    navigation.reset({ index: routes.length, routes: [{ name: 'Farms' }, ...routes] });
  }

  const frame = isNew
    ? { title: t('farms.newTitle'), saveLabel: t('farms.next'), onSaved: openMap }
    : { title: t('farms.details') };
  return (
    <FormScreen form={form} {...frame}>
      <Card>
        <TextField label={t('farms.name')} autoFocus={isNew} {...form.field('name')} />
      </Card>
      <Section title={t('farms.money')}>
        <Card>
          <CurrencyField
            saved={farm?.currency}
            suggested={suggested.currency}
            {...form.field('currency')}
          />
          <NumberField
            label={t('farms.palmValue')}
            hint={t('farms.palmValueHint')}
            unit={form.values.currency}
            {...form.field('palmValue')}
          />
          <SuggestedPicker
            label={t('farms.region')}
            hint={t('farms.regionHint')}
            options={REGIONS.map((value) => ({ value, label: t(`farms.regions.${value}`) }))}
            saved={farm?.region}
            suggested={suggested.region}
            {...form.field('region')}
          />
        </Card>
      </Section>
      {farm && <DeleteFarmButton farm={farm} />}
    </FormScreen>
  );
}
