import { gridTool } from './tools/gridTool.js';
import { outlineTool } from './tools/outlineTool.js';
import { palmTools } from './tools/palmTools.js';

/**
 * What a touch does, for each tool that a screen can choose. A tool only reports: the screen
 * decides, and then sends the new state to draw.
 */
export function createTools(map, scene, report) {
  const tools = palmTools(map, scene, report);
  return {
    ...tools,
    outline: outlineTool(map, scene, report),
    grid: { ...tools.view, ...gridTool(map, scene, report) },
  };
}
