import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Disc from '../../components/Disc';
import Photo from '../../components/Photo';
import PhotoField from '../../components/PhotoField';
import Row from '../../components/Row';
import TapGuard from '../../components/TapGuard';
import { useWords } from '../../hooks/useWords.js';
import TaskPills from './TaskPills';

/** A whole task, made for someone who reads little: large palm numbers, and one large button. */
export default function TaskBody({ task, numbers, progress, photoLabel, pill }) {
  const { t, format } = useWords();
  const { isDone, toggle, allowed, setPhoto } = progress;
  const button = isDone
    ? { kind: 'outline', icon: 'arrow-undo', label: t('tasks.reopen') }
    : { icon: 'checkmark-circle', label: t('tasks.finish') };
  return (
    <>
      <TaskPills task={task}>{pill}</TaskPills>
      <AppText variant="section">{task.title}</AppText>
      {numbers.length > 0 && (
        <Row>
          <Disc icon="palm" size={48} />
          <AppText variant={numbers.length > 6 ? 'strong' : 'heading'} style={styles.numbers}>
            {format.ranges(numbers, Infinity)}
          </AppText>
        </Row>
      )}
      {allowed && (
        <>
          <View>
            <Button onPress={toggle} style={styles.large} {...button} />
            <TapGuard key={isDone} />
          </View>
          <PhotoField label={photoLabel} value={task.photoPath} onChange={setPhoto} />
        </>
      )}
      {!allowed && task.photoPath && <Photo path={task.photoPath} label={photoLabel} />}
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flex: 1 },
  large: { minHeight: 64 },
});
