import { StyleSheet } from 'react-native';
import { PillButton, Row, TextField, useForm } from '../../components';
import {
  prefixOfColour,
  rollFormSchema,
  rollFormValues,
  usualEndNo,
} from '../../domain/tags/rollForm';
import ColourPicker from './ColourPicker';

// `onSubmit` gets `{ colour, prefix, startNo, endNo, lotNo }`, checked.
const RollForm = ({ roll, submitLabel, onSubmit, renderMore, children }) => {
  const form = useForm(rollFormSchema, rollFormValues(roll));
  const { colour, prefix, startNo, endNo } = form.values;
  // A saved roll's prefix is on its items, so it never follows the colour.
  const prefixFollows =
    !roll?.id && !roll?.prefix && prefix === rollFormValues({ colour }).prefix;
  const endFollows = !roll?.id && endNo === usualEndNo(startNo);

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
          label="Prefix"
          kind="code"
          style={styles.half}
          {...form.field('prefix')}
        />
        <TextField
          label="Lot (optional)"
          kind="code"
          style={styles.half}
          {...form.field('lotNo')}
        />
      </Row>
      <Row top>
        <TextField
          label="First number"
          kind="number"
          style={styles.half}
          {...form.field('startNo')}
          onChange={typeStart}
        />
        <TextField
          label="Last number"
          kind="number"
          style={styles.half}
          {...form.field('endNo')}
        />
      </Row>
      {renderMore?.(form.values)}
      {children}
      <PillButton label={submitLabel} onPress={form.submit(onSubmit)} />
    </>
  );
};

const styles = StyleSheet.create({
  half: { flex: 1 },
});

export default RollForm;
