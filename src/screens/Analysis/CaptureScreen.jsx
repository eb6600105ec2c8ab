import Card from '../../components/Card';
import List from '../../components/List';
import RowsCard from '../../components/RowsCard';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useWords } from '../../hooks/useWords.js';
import PhotoButtons from './PhotoButtons';

/** Its children say what to photograph. Below them is the history, and the camera is under the thumb. */
export default function CaptureScreen({ analyses, renderRow, onPhoto, children, ...screen }) {
  const { t } = useWords();
  const header = (
    <>
      {children}
      <Section title={t('analysis.history')} />
    </>
  );
  return (
    <Screen bare footer={<PhotoButtons onPhoto={onPhoto} />} {...screen}>
      <List
        tabIndex={0}
        items={analyses}
        header={header}
        renderItem={(analysis) => <Card flush>{renderRow(analysis)}</Card>}
        empty={<RowsCard empty={t('analysis.noHistory')} />}
      />
    </Screen>
  );
}
