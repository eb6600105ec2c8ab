import { useState } from 'react';
import { object } from 'yup';
import { nameSchema } from '../../../domain/schemas.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useForm } from '../../hooks/useForm.js';
import { useServerCall } from '../../hooks/useServerCall.js';
import { useAccount } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

function NameSheet({ name = '', onClose }) {
  const { t } = useWords();
  const callServer = useServerCall();
  const form = useForm({
    schema: object({ name: nameSchema.required() }),
    initialValues: { name },
    onSave: (fields) => callServer('updateProfile', fields).then(onClose),
  });
  return (
    <Sheet
      title={t('account.editName')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      <TextField
        label={t('team.name')}
        hint={t('account.nameHint')}
        autoComplete="name"
        {...form.field('name')}
      />
      <Banner message={form.problem} />
    </Sheet>
  );
}

export default function Profile() {
  const { t, format } = useWords();
  const { name, address, role } = useAccount();
  const [naming, setNaming] = useState(false);
  const roleName = t(`account.roles.${role}`);
  return (
    <Card flush>
      <ListRow
        icon="person"
        tone="onBar"
        title={name ?? roleName}
        details={[format.leftToRight(address), name && roleName]}
        end={
          role === 'owner' && (
            <IconButton
              icon="create-outline"
              label={t('account.editName')}
              onPress={() => setNaming(true)}
            />
          )
        }
      />
      {naming && <NameSheet name={name} onClose={() => setNaming(false)} />}
    </Card>
  );
}
