import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import BarButton from '../../components/BarButton';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { SPACE } from '../../constants/theme.js';
import { useIsOwner, useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectPerson } from '../../store/teamSelectors.js';
import PersonPay from '../Pay/PersonPay';
import Departure from './Departure';
import Invite from './Invite';
import PersonPapers from './PersonPapers';
import PresencePill from './PresencePill';
import { ROLE_ICONS } from './roles.js';
import { useFarmNames } from './useFarmNames.js';

/** For the owner, anyone in the team. Staff see their own page, and change nothing on it. */
export default function PersonScreen({ navigation, route }) {
  const { t } = useWords();
  const isOwner = useIsOwner();
  const farmNames = useFarmNames();
  const { memberId } = route.params;
  const person = useSelector(selectPerson, memberId);
  const { member } = person;

  const edit = isOwner
    ? (editor, params) => navigation.navigate(editor, { memberId, ...params })
    : undefined;
  const actions = edit && (
    <BarButton icon="create-outline" label={t('team.edit')} onPress={() => edit('PersonEditor')} />
  );
  return (
    <Screen title={t(isOwner ? 'team.person' : 'team.mine')} actions={actions}>
      <Card>
        <Row style={styles.centred}>
          <Disc icon={ROLE_ICONS[member.role]} size={72} />
        </Row>
        <AppText variant="heading" centered>
          {member.name}
        </AppText>
        <Row gap={SPACE.sm} style={styles.centred}>
          <Pill label={t(`account.roles.${member.role}`)} />
          <PresencePill archived={member.archived} leave={person.leave} />
        </Row>
        {isOwner && (
          <AppText variant="detail" centered>
            {farmNames(member)}
          </AppText>
        )}
        {isOwner && !member.archived && (
          <Invite member={member} onEdit={() => edit('PersonEditor')} />
        )}
      </Card>
      <PersonPay person={person} firstMonth={route.params.month} onEdit={edit} />
      <PersonPapers person={person} onEdit={edit} />
      {isOwner && <Departure person={person} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
});
