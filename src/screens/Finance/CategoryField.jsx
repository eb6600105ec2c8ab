import { categoriesFor } from '../../../domain/records/books.js';
import OpenPickerField from '../../components/OpenPickerField';
import { useRecords } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useFinanceWords } from './useFinanceWords.js';

export default function CategoryField({ farmId, ...field }) {
  const { t } = useWords();
  const { categoryLabel } = useFinanceWords();
  const categories = categoriesFor(useRecords(farmId, 'expenses'));
  const options = categories.map((value) => ({ value, label: categoryLabel(value) }));
  return (
    <OpenPickerField
      label={t('finance.category')}
      options={[{ value: '', label: t('common.choose') }, ...options]}
      otherLabel={t('finance.otherCategory')}
      own={{ label: t('finance.categoryName') }}
      {...field}
    />
  );
}
