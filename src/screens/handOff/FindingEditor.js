import { translateItemName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import { discardUnsavedPhotos } from '../../store/actions/damagePhotos';
import { saveFindings } from '../../store/actions/handOffs';
import { useChecked, useCheckOff } from '../../store/handOffs';
import DamageEditor from '../damage/DamageEditor';
import EarlierDamage from './EarlierDamage';

const FindingEditor = ({ draft }) => {
  const { workspace, handOff, touch, place } = useCheckOff();
  const { itemId, form } = draft.finding;
  const item = useChecked(({ job }) => job.contents.get('items', itemId));

  const leave = async () => {
    touch(itemId);
    await draft.close();
    await discardUnsavedPhotos(
      workspace,
      handOff.shipmentId,
      form.damages.flatMap(damage => damage.photos.map(photo => photo.id)),
    );
  };

  const save = async damages => {
    const before = form.startedWith;
    await saveFindings(workspace, handOff, {
      itemId,
      damages,
      before,
      place: place(),
    });
    await leave();
  };

  return (
    <DamageEditor
      title={t('New damage · {tag} {name}', {
        tag: item.tagLabel,
        name: translateItemName(item.name),
      })}
      value={form}
      onChange={next => draft.change({ itemId, form: next })}
      beforePick={draft.keep}
      onDone={save}
      onCancel={leave}
    >
      <EarlierDamage itemId={itemId} />
    </DamageEditor>
  );
};

export default FindingEditor;
