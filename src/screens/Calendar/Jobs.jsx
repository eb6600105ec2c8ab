import RowsCard from '../../components/RowsCard';
import JobRow from './JobRow';

export default function Jobs({ jobs, empty }) {
  return (
    <RowsCard empty={empty}>
      {jobs.map((job) => (
        <JobRow key={job.text.en} job={job} />
      ))}
    </RowsCard>
  );
}
