import Card from '../../components/Card';
import List from '../../components/List';
import PhotoButtons from '../../components/PhotoButtons';
import RowsCard from '../../components/RowsCard';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useBarrier } from '../../hooks/useBarrier.js';
import { useWords } from '../../hooks/useWords.js';
import RenewalNotice from '../Subscription/RenewalNotice';

/** Its children say what to photograph. Below them is the history, and the camera is under the thumb. */
export default function CaptureScreen({ analyses, renderRow, onPhoto, children, ...screen }) {
  const { t } = useWords();
  const footer = useBarrier() ? <RenewalNotice /> : <PhotoButtons kind="main" onPhoto={onPhoto} />;
  const header = (
    <>
      {children}
      <Section title={t('analysis.history')} />
    </>
  );
  return (
    <Screen bare footer={footer} {...screen}>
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
