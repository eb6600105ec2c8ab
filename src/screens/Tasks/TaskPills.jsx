import Row from '../../components/Row';
import UploadPill from '../../components/UploadPill';
import { SPACE } from '../../constants/theme.js';
import { useSelector } from '../../hooks/useUser.js';
import { selectUploadStatus } from '../../store/selectors.js';
import DuePill from './DuePill';

export default function TaskPills({ task, children }) {
  return (
    <Row wrap gap={SPACE.xs}>
      <DuePill task={task} />
      {children}
      <UploadPill status={useSelector(selectUploadStatus, task.id)} />
    </Row>
  );
}
