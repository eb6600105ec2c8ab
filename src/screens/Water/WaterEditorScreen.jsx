import { object } from 'yup';
import { FARM_FIELDS, MAX_TOP_UP_PCT, SOIL_TYPES } from '../../../domain/records/farms.js';
import FormScreen from '../../components/FormScreen';
import PickerField from '../../components/PickerField';
import SliderField from '../../components/SliderField';
import { useBarrier } from '../../hooks/useBarrier.js';
import { useForm } from '../../hooks/useForm.js';
import { useRecordEditor } from '../../hooks/useRecordEditor.js';
import { useWords } from '../../hooks/useWords.js';
import RenewalNotice from '../Subscription/RenewalNotice';
import WaterPlan from './WaterPlan';
import WaterScreen from './WaterScreen';

const schema = object(FARM_FIELDS).pick(['soilType', 'topUpPct']);

/** The owner's view. The figures follow the controls, so a setting can be tried before it is saved. */
export default function WaterEditorScreen({ route }) {
  const { t, format } = useWords();
  const { farmId } = route.params;
  const { record: farm, save } = useRecordEditor(farmId, 'farms', farmId);
  const { soilType, topUpPct } = farm;
  const form = useForm({ schema, initialValues: { soilType, topUpPct }, onSave: save });
  const barrier = useBarrier();
  if (barrier && !form.dirty) return <WaterScreen route={route} footer={<RenewalNotice />} />;

  // Most visits only read, so the table has the room until there is something to save.
  const reading = !form.dirty && { footer: null };
  return (
    <FormScreen title={t('water.title')} form={form} {...reading}>
      <WaterPlan farm={{ ...farm, ...form.values }}>
        <PickerField
          label={t('water.soil')}
          options={SOIL_TYPES.map((value) => ({ value, label: t(`water.soils.${value}`) }))}
          {...form.field('soilType')}
        />
        <SliderField
          label={t('water.topUp')}
          valueText={format.percent(form.values.topUpPct)}
          hint={t('water.topUpHint')}
          max={MAX_TOP_UP_PCT}
          {...form.field('topUpPct')}
        />
      </WaterPlan>
    </FormScreen>
  );
}
