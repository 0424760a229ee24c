import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ConfirmDialog,
  PillButton,
  Row,
  TextField,
  useForm,
} from '../../components';
import { t } from '../../domain/language';
import { findTwinRoll, stickersLeft } from '../../domain/tags/manage';
import {
  prefixOfColour,
  rollFormSchema,
  rollFormValues,
  usualEndNo,
} from '../../domain/tags/rollForm';
import { rollName } from '../../domain/tags/rolls';
import { useDirectory } from '../../store/workspace';
import ColourPicker from './ColourPicker';

// `onSubmit` gets `{ colour, prefix, startNo, endNo, lotNo }`, checked. Rolls
// with no lot often look alike, so on a job only the same lot gets a question.
const RollForm = ({
  roll,
  isStock,
  submitLabel,
  onSubmit,
  renderMore,
  children,
}) => {
  const form = useForm(rollFormSchema, rollFormValues(roll));
  const { colour, prefix, startNo, endNo } = form.values;
  // A saved roll's prefix is on its items, so it never follows the colour.
  const prefixFollows =
    !roll?.id && !roll?.prefix && prefix === rollFormValues({ colour }).prefix;
  const endFollows = !roll?.id && endNo === usualEndNo(startNo);

  const directory = useDirectory();
  const [doubt, setDoubt] = useState(null);

  const submit = typed => {
    const twin =
      (isStock || typed.lotNo) && findTwinRoll(directory, roll, typed);
    return twin ? setDoubt({ typed, twin }) : onSubmit(typed);
  };

  const chooseColour = chosen =>
    form.setValues({
      colour: chosen,
      ...(prefixFollows && { prefix: prefixOfColour(chosen) }),
    });

  const typeStart = typed =>
    form.setValues({
      startNo: typed,
      ...(endFollows && { endNo: usualEndNo(typed) }),
    });

  return (
    <>
      <ColourPicker {...form.field('colour')} onChange={chooseColour} />
      <Row top>
        <TextField
          label={t('Prefix')}
          kind="code"
          style={styles.half}
          {...form.field('prefix')}
        />
        <TextField
          label={t('Lot (optional)')}
          kind="code"
          style={styles.half}
          {...form.field('lotNo')}
        />
      </Row>
      <Row top>
        <TextField
          label={t('First number')}
          kind="number"
          style={styles.half}
          {...form.field('startNo')}
          onChange={typeStart}
        />
        <TextField
          label={t('Last number')}
          kind="number"
          style={styles.half}
          {...form.field('endNo')}
        />
      </Row>
      {renderMore?.(form.values)}
      {children}
      <PillButton label={submitLabel} onPress={form.submit(submit)} />
      <ConfirmDialog
        visible={doubt !== null}
        title={t('This roll is already listed')}
        message={
          doubt &&
          t(
            '{roll} has the same numbers, with {count} left. Add it again only if this is a second roll.',
            { roll: rollName(doubt.twin), count: stickersLeft(doubt.twin) },
          )
        }
        cancelLabel={t('Go back')}
        confirmLabel={t('It is a second roll')}
        onConfirm={() => onSubmit(doubt.typed)}
        onClose={() => setDoubt(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  half: { flex: 1 },
});

export default RollForm;
