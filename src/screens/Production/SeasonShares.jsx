import { memo, useMemo } from 'react';
import { yieldByVariety } from '../../../domain/production/seasons.js';
import { kgOf } from '../../../domain/production/weights.js';
import { GRADES } from '../../../domain/records/harvests.js';
import Section from '../../components/Section';
import ShareBars from '../../components/ShareBars';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';
import { useHarvestWords } from './useHarvestWords.js';

export default memo(function SeasonShares({ farmId, season }) {
  const { t } = useWords();
  const { varietyLabel } = usePalmWords();
  const { weightLabel, gradeLabel } = useHarvestWords();
  const grove = useGrove(farmId);
  const yields = useMemo(() => yieldByVariety(season, grove), [season, grove]);

  const part = (key, label, value) => ({ key, label, value, text: weightLabel(value) });
  const varieties = yields.map(({ key, variety, weight, palms }) => ({
    ...part(key ?? '', varietyLabel(variety), weight),
    details: [
      t('common.palmCount', { count: palms }),
      t('production.kgEach', { kg: kgOf(weight) / palms }),
    ],
  }));
  const grades = GRADES.filter((grade) => season.grades[grade]).map((grade) =>
    part(grade, gradeLabel(grade), season.grades[grade]),
  );
  return (
    <>
      <Section title={t('production.byVariety', { year: String(season.year) })}>
        <ShareBars parts={varieties} />
      </Section>
      <Section title={t('production.byGrade', { year: String(season.year) })}>
        <ShareBars parts={grades} />
      </Section>
    </>
  );
});
