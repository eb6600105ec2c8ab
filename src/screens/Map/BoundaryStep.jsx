import { nextGridId } from './editor/grids.js';
import GenerateForm from './GenerateForm';
import SaveButton from './SaveButton';

export default function BoundaryStep({ editor, saving }) {
  const { plan, farm } = editor;
  const gridId = plan.grids.find(({ area }) => !area)?.id ?? nextGridId(plan);

  // A saved farm may be redrawn without planting anything more.
  return (
    <GenerateForm
      editor={editor}
      gridId={gridId}
      rings={plan.rings}
      kind={farm.boundary ? 'outline' : 'main'}
    >
      {farm.boundary && <SaveButton short editor={editor} saving={saving} />}
    </GenerateForm>
  );
}
