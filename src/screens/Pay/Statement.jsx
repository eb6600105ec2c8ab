import Card from '../../components/Card';
import Ledger from '../../components/Ledger';
import { useWords } from '../../hooks/useWords.js';

const SIGNS = { salary: 1, bonus: 1, deduction: -1, advance: -1, broughtForward: -1 };

export default function Statement({ statement }) {
  const { t, format } = useWords();
  const line = (name, sign = 1) => ({
    label: t(`pay.lines.${name}`),
    value: format.money(sign * statement[name], statement.currency),
  });
  const parts = Object.entries(SIGNS).filter(([name]) => name === 'salary' || statement[name] > 0);
  return (
    <Card>
      <Ledger
        lines={[
          ...parts.map((part) => line(...part)),
          { ...line('toPay'), total: true },
          statement.carried > 0 && line('carried'),
        ]}
      />
    </Card>
  );
}
