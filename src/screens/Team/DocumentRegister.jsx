import { useNavigation } from '@react-navigation/native';
import { documentRegister } from '../../../domain/team/documents.js';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import { useWords } from '../../hooks/useWords.js';
import DocumentRow from './DocumentRow';

export default function DocumentRegister({ people, header }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <List
      items={documentRegister(people)}
      keyExtractor={({ document }) => document.id}
      header={header}
      renderItem={({ member, document }) => (
        <Card flush>
          <DocumentRow
            document={document}
            holder={member.name}
            onPress={() =>
              navigation.navigate('DocumentEditor', { memberId: member.id, id: document.id })
            }
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="document-text"
          title={t('documents.emptyTitle')}
          message={t('documents.emptyMessage')}
        />
      }
    />
  );
}
