import Banner from '../../components/Banner';
import { useWords } from '../../hooks/useWords.js';

/** What a selection did not take in: numbers that are `missing` from the farm, and `dead` palms. */
export default function LeftOutPalms({ missing, dead }) {
  const { t, format } = useWords();
  return (
    <>
      <Banner
        tone="warning"
        message={missing.length > 0 && t('selector.missing', { numbers: format.ranges(missing) })}
      />
      <Banner tone="info" message={dead > 0 && t('selector.deadLeftOut', { count: dead })} />
    </>
  );
}
