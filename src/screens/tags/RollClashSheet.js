import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import {
  AppText,
  PillButton,
  Row,
  Sheet,
  showToast,
  TextField,
  useForm,
} from '../../components';
import { t } from '../../domain/language';
import { rollFields } from '../../domain/records/schemas/tags';
import { replaceClashingRoll } from '../../store/actions/rollClashes';
import { useWorkspace } from '../../store/workspace';
import ColourPicker from './ColourPicker';

const schema = v.pick(v.object(rollFields), ['colour', 'prefix', 'lotNo']);

const RollClashSheet = ({ job, clash: { roll, prefix }, holder, onClose }) => {
  const workspace = useWorkspace();
  const form = useForm(schema, {
    colour: roll.colour,
    prefix,
    lotNo: roll.lotNo,
  });
  const typed = form.values.prefix.trim().toUpperCase();

  const save = async fields => {
    await replaceClashingRoll(workspace, job.shipment.id, roll.id, fields);
    showToast(
      t('{holder}’s tags now start with {prefix}', {
        holder,
        prefix: fields.prefix,
      }),
    );
    onClose();
  };

  return (
    <Sheet
      visible
      title={t('Rename {holder}’s roll', { holder })}
      onClose={onClose}
    >
      <AppText>
        {t(
          'No sticker changes: {tag} from this roll is listed as {newTag}, and so on. Its true color and lot will tell the rolls apart at delivery.',
          {
            tag: `${roll.prefix}${roll.startNo}`,
            newTag: `${typed}${roll.startNo}`,
          },
        )}
      </AppText>
      <ColourPicker {...form.field('colour')} />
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
      <PillButton label={t('Rename roll')} onPress={form.submit(save)} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  half: { flex: 1 },
});

export default RollClashSheet;
