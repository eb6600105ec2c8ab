// Palms saved together are a planting. A palm's id is the planting's random id and its index there,
// so it never changes and two offline phones cannot collide. The index also says where it is stored.

export const BLOCK_SIZE = 250;

export const palmId = (plantingId, index) => `${plantingId}.${index}`;

export const blockIdAt = (plantingId, index) => `${plantingId}-${Math.floor(index / BLOCK_SIZE)}`;

export function parsePalmId(id) {
  const [plantingId, digits] = id.split('.');
  const index = Number(digits);
  return { plantingId, index, blockId: blockIdAt(plantingId, index), slot: index % BLOCK_SIZE };
}

export function parseBlockId(id) {
  const [plantingId, digits] = id.split('-');
  return { plantingId, firstIndex: Number(digits) * BLOCK_SIZE };
}
