import Row from '../../components/Row';
import TasksTile from '../Tasks/TasksTile';
import TeamTile from '../Team/TeamTile';

/** Each tile takes the `farmId`, and `onOpen(route)`. */
export default function FeatureTiles(tile) {
  return (
    <Row wrap align="stretch">
      <TasksTile {...tile} />
      <TeamTile {...tile} />
    </Row>
  );
}
