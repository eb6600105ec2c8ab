import { useState } from 'react';
import { object, string } from 'yup';
import { parseAddress } from '../../../domain/address.js';
import { memberChanges } from '../../../domain/changes/teamChanges.js';
import { moneyInput } from '../../../domain/money.js';
import { MEMBER_FIELDS, STAFF_ROLES } from '../../../domain/records/members.js';
import { amountSchema, withRule } from '../../../domain/schemas.js';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import NumberField from '../../components/NumberField';
import PickerField from '../../components/PickerField';
import SegmentsField from '../../components/SegmentsField';
import TextField from '../../components/TextField';
import { useForm } from '../../hooks/useForm.js';
import { useRecordAsOpened } from '../../hooks/useRecordAsOpened.js';
import { useServices } from '../../hooks/useServices.js';
import { useFarm, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useCurrencyOptions } from '../Farms/useCurrencyOptions.js';
import FarmsField from './FarmsField';
import { ROLE_ICONS } from './roles.js';

function schemaIn(country) {
  const address = string()
    .nullable()
    .transform((text) => parseAddress(text, country).value ?? (text?.trim() || null));
  return object({
    ...MEMBER_FIELDS,
    address: withRule(address, (text) => text && parseAddress(text, country).problem),
    baseSalary: amountSchema.when('currency', ([currency]) => moneyInput(currency).nullable()),
  });
}

export default function PersonEditorScreen({ navigation, route }) {
  const { t } = useWords();
  const { newId, country } = useServices();
  const { store } = useUser();
  const [memberId] = useState(() => route.params.memberId ?? newId());
  const member = useRecordAsOpened(memberId, 'members', memberId);
  const farm = useFarm(route.params.farmId ?? member.farmIds[0]);

  const form = useForm({
    // A number without a country code is taken to be from the farm's country, or else the phone's.
    schema: schemaIn(farm?.region?.length === 2 ? farm.region : country),
    initialValues: {
      ...(member ?? {
        name: '',
        role: 'worker',
        farmIds: [farm.id],
        currency: farm.currency ?? 'SAR',
        archived: false,
      }),
      address: member?.address ?? '',
      baseSalary: String(member?.baseSalary ?? ''),
    },
    onSave: (all, changed) =>
      store.write(
        member
          ? memberChanges.update(memberId, memberId, changed)
          : memberChanges.create(memberId, memberId, all),
      ),
  });

  const currencies = useCurrencyOptions(form.values.currency);
  const roles = STAFF_ROLES.map((value) => ({
    value,
    icon: ROLE_ICONS[value],
    label: t(`account.roles.${value}`),
  }));
  const openPerson = () => navigation.replace('Person', { memberId });
  return (
    <FormScreen
      form={form}
      title={t(member ? 'team.edit' : 'team.add')}
      onSaved={member ? undefined : openPerson}
    >
      <Card>
        <TextField label={t('team.name')} {...form.field('name')} />
        <SegmentsField
          label={t('team.role')}
          hint={t(`team.roleHints.${form.values.role}`)}
          options={roles}
          {...form.field('role')}
        />
        {!member?.userId && (
          <TextField
            ltr
            label={t('team.address')}
            hint={t('team.addressHint')}
            inputMode="email"
            autoCapitalize="none"
            {...form.field('address')}
          />
        )}
      </Card>
      <Card>
        <FarmsField label={t('farms.title')} {...form.field('farmIds')} />
      </Card>
      <Card>
        <NumberField
          label={t('team.baseSalary')}
          hint={t('team.baseSalaryHint')}
          unit={form.values.currency}
          {...form.field('baseSalary')}
        />
        <PickerField label={t('farms.currency')} options={currencies} {...form.field('currency')} />
      </Card>
    </FormScreen>
  );
}
