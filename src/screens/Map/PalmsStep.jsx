import { useNavigation } from '@react-navigation/native';

import { useWords } from '../../hooks/useWords.js';
import { rowOf } from './editor/rowOf.js';
import FarmFigures from './FarmFigures';
import MapTool from './MapTool';
import SaveButton from './SaveButton';
import ToolRow from './ToolRow';

function ChosenTools({ editor: { farm, shown, chosen, act, choose } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const idsOf = (palms) => palms.map((palm) => shown.idAt(palm.index));
  const [{ index }] = chosen;
  const isOne = chosen.length === 1;

  return (
    <>
      <MapTool
        danger
        icon="trash"
        label={isOne ? t('map.palm.remove') : t('map.palm.removeMany', { count: chosen.length })}
        onPress={() => act('removePalms', { ids: idsOf(chosen) })}
      />
      {isOne && (
        <MapTool
          icon="ellipsis-horizontal"
          label={t('map.palm.row')}
          onPress={() => choose({ chosenIds: idsOf(rowOf(shown, index)) })}
        />
      )}
      {isOne && index < shown.saved.length && (
        <MapTool
          icon="pricetag"
          label={t('map.palm.number')}
          onPress={() =>
            navigation.navigate('PalmEditor', { farmId: farm.id, palmId: shown.idAt(index) })
          }
        />
      )}
      <MapTool icon="checkmark" label={t('map.done')} onPress={() => choose({ chosenIds: [] })} />
    </>
  );
}

export default function PalmsStep({ editor, saving }) {
  const { plan, farm, shown, spacings, chosen, mode } = editor;
  return (
    <>
      <ToolRow>
        {chosen.length > 0 && mode !== 'add' ? (
          <ChosenTools editor={editor} />
        ) : (
          <FarmFigures
            palmCount={shown.count}
            spacings={spacings}
            rings={plan.rings}
            region={farm.region}
          />
        )}
      </ToolRow>
      <SaveButton editor={editor} saving={saving} />
    </>
  );
}
