import { useNavigation } from '@react-navigation/native';
import AddButton from '../../components/AddButton';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import RecordRow from '../../components/RecordRow';
import Row from '../../components/Row';
import { useWords } from '../../hooks/useWords.js';
import PresencePill from './PresencePill';
import { ROLE_ICONS } from './roles.js';
import { useFarmNames } from './useFarmNames.js';

export default function PeopleList({ people, farmId, header }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const farmNames = useFarmNames();

  const renderPerson = ({ member, leave }) => (
    <Card flush>
      <RecordRow
        recordId={member.id}
        icon={ROLE_ICONS[member.role]}
        tone={member.archived ? 'neutral' : 'brand'}
        title={member.name}
        details={[`${t(`account.roles.${member.role}`)} · ${farmNames(member)}`]}

        onPress={() => navigation.navigate('Person', { memberId: member.id })}
      >
        <Row>
          <PresencePill archived={member.archived} leave={leave} />
        </Row>
      </RecordRow>
    </Card>
  );
  return (
    <>
      <List
        items={people}
        header={header}
        renderItem={renderPerson}
        empty={
          <EmptyState icon="people" title={t('team.emptyTitle')} message={t('team.emptyMessage')} />
        }
      />
      <AddButton
        label={t('team.add')}
        onPress={() => navigation.navigate('PersonEditor', { farmId })}
      />
    </>
  );
}
