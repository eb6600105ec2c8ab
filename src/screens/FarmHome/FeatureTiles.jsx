import Row from '../../components/Row';
import AssistantTile from '../Assistant/AssistantTile';
import CalendarTile from '../Calendar/CalendarTile';
import FinanceTile from '../Finance/FinanceTile';
import ProductionTile from '../Production/ProductionTile';
import TasksTile from '../Tasks/TasksTile';
import TeamTile from '../Team/TeamTile';
import ToolsTile from '../Tools/ToolsTile';
import WaterTile from '../Water/WaterTile';

/** Each tile takes the `farmId`, and `onOpen(route)`. */
export default function FeatureTiles(tile) {
  return (
    <Row wrap align="stretch">
      <WaterTile {...tile} />
      <TasksTile {...tile} />
      <ProductionTile {...tile} />
      <FinanceTile {...tile} />
      <TeamTile {...tile} />
      <CalendarTile {...tile} />
      <AssistantTile {...tile} />
      <ToolsTile {...tile} />
    </Row>
  );
}
