import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  Card,
  DiscardDialog,
  Overlay,
  PillFooter,
  Screen,
  TextField,
} from '../../components';
import {
  changeDamage,
  confirmLine,
  damagesIn,
  isBlankDamage,
  isDamageFormChanged,
  openAnother,
  findOpenDamage,
  removeDamage,
} from '../../domain/inventory/damageForm';
import { checkDamage } from '../../domain/inventory/damages';
import { t } from '../../domain/language';
import DamageFields from './DamageFields';
import DamageRow from './DamageRow';
import LinePreview from './LinePreview';
import usePhotoTaking from './usePhotoTaking';

// Covers the screen while it is mounted. Its owner holds `value`, a damage
// form from startDamageForm, and can store that in `beforePick`. With `onSave`
// the item can be saved from here, which spares a tap on every damaged item.
const DamageEditor = ({
  title,
  parts = [],
  value,
  onChange,
  beforePick,
  onDone,
  onSave,
  onCancel,
  children,
}) => {
  const [error, setError] = useState(null);
  const [asking, setAsking] = useState(false);

  // Photos arrive after the render that asked for them.
  const latest = useRef(value);
  latest.current = value;

  const update = change => {
    setError(null);
    latest.current = change(latest.current);
    onChange(latest.current);
  };

  const open = findOpenDamage(value);
  const others = value.damages.filter(
    damage => damage !== open && !isBlankDamage(damage),
  );
  const show = openId => update(form => ({ ...form, openId }));
  const changeOpen = change =>
    update(form => changeDamage(form, open.id, change));

  const photos = usePhotoTaking({
    ownerKey: open.id,
    onPhoto: photo =>
      changeOpen(damage => ({ photos: [...damage.photos, photo] })),
    keepDraft: beforePick,
  });
  const confirm = () => {
    Keyboard.dismiss();
    update(confirmLine);
  };

  const checked = async () => {
    await photos.settled();
    confirm();
    const damages = damagesIn(latest.current);
    for (const damage of damages) {
      try {
        checkDamage(damage);
      } catch (problem) {
        show(damage.id);
        setError(problem);
        throw problem;
      }
    }
    return damages;
  };

  const leave = () =>
    isDamageFormChanged(value) ? setAsking(true) : onCancel();

  const addAnother = {
    label: t('Add another'),
    onPress: () => checked().then(() => update(openAnother)),
  };
  const done = { label: t('Done'), onPress: () => checked().then(onDone) };

  return (
    <Overlay label={title} onClose={leave}>
      <Screen
        title={title}
        onBack={leave}
        actions={[onSave && { ...addAnother, icon: 'plus', showLabel: true }]}
        footer={
          onSave ? (
            <PillFooter
              secondary={done}
              primary={{
                label: t('Save & next'),
                onPress: () => checked().then(onSave),
              }}
            />
          ) : (
            <PillFooter secondary={addAnother} primary={done} />
          )
        }
      >
        {children}
        <TextField
          filled
          icon="microphone-outline"
          label={t('Say or type the damage')}
          placeholder={t('Say or type it: “chipped left leg”')}
          value={value.line}
          onChange={line => update(form => ({ ...form, line }))}
          onSubmit={confirm}
        />
        {value.line.trim() ? (
          <LinePreview form={value} parts={parts} onConfirm={confirm} />
        ) : (
          <DamageFields
            key={open.id}
            damage={open}
            parts={parts}
            error={error}
            onChange={fields => changeOpen(() => fields)}
            onRemove={() => update(form => removeDamage(form, open.id))}
            onTake={source => photos.take({ source, held: open.photos.length })}
          />
        )}
        {others.length > 0 && (
          <Card title={t('Also on this piece')}>
            {others.map(damage => (
              <DamageRow
                key={damage.id}
                damage={damage}
                parts={parts}
                onPress={() => show(damage.id)}
              />
            ))}
          </Card>
        )}
        <DiscardDialog
          visible={asking}
          title={t('Discard these changes?')}
          message={t('The damage stays as it was before you opened it.')}
          onConfirm={onCancel}
          onClose={() => setAsking(false)}
        />
      </Screen>
    </Overlay>
  );
};

export default DamageEditor;
