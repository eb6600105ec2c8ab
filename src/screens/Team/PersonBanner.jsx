import Banner from '../../components/Banner';
import { useRecord } from '../../hooks/useUser.js';

/** Says whom a form is about. */
export default function PersonBanner({ memberId }) {
  return (
    <Banner tone="brand" icon="person" message={useRecord(memberId, 'members', memberId).name} />
  );
}
