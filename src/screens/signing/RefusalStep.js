import { useEffect } from 'react';
import {
  Card,
  ChipGroup,
  Notice,
  PillFooter,
  Row,
  Screen,
  showError,
  TextField,
  useForm,
} from '../../components';
import { useTranslator } from '../../components/language';
import { partyName } from '../../domain/custody/index';
import { listAbsentable } from '../../domain/documents/plans';
import { refusalSchema } from '../../domain/documents/sitting';
import { limits } from '../../domain/limits';
import LanguageSwitch from './LanguageSwitch';
import ChangedPartsNotice from './ChangedPartsNotice';

const RefusalStep = ({ frame, reading }) => {
  const t = useTranslator();
  const { state, flow, say } = reading;
  const { sitting, request, changedParts, refusalEntry } = state;
  const parties = listAbsentable(sitting.parties, sitting.user);
  const form = useForm(refusalSchema, {
    side: parties[0].side,
    reason: undefined,
    note: '',
    ...refusalEntry,
  });
  const { values, dirty } = form;
  useEffect(() => {
    if (dirty) {
      flow.noteRefusal(values).catch(showError);
    }
  }, [flow, values, dirty]);
  const outcome = ['handOff', 'inventoryAndPickup'].includes(request.purpose)
    ? t(
        'The crew alone signs an exception report that records this. The hand-off stays open for that signature. Later hand-offs can go ahead, and will say that this one is not signed.',
      )
    : t(
        'The crew alone signs an exception report that records this. The paperwork stays unsigned, and can be signed later.',
      );

  return (
    <Screen
      {...frame}
      title={t('Can’t sign')}
      footer={
        <PillFooter
          secondary={{
            label: t('Cancel'),
            onPress: frame.onBack ?? flow.cancelRefusal,
          }}
          primary={{
            label: t('Continue'),
            onPress: form.submit(flow.recordRefusal),
          }}
        />
      }
    >
      <ChangedPartsNotice changedParts={changedParts} say={say} />
      <Card>
        <ChipGroup
          label={t('Who can’t sign?')}
          options={parties.map(party => ({
            value: party.side,
            label: partyName(party),
          }))}
          {...form.field('side')}
        />
        <ChipGroup
          label={t('Why?')}
          options={[
            { value: 'refused', label: t('Refuses to sign') },
            { value: 'absent', label: t('Is not here') },
          ]}
          {...form.field('reason')}
          error={form.errors.reason && t('Say why they did not sign')}
        />
      </Card>
      <TextField
        multiline
        label={t('What happened (optional)')}
        {...form.field('note')}
        error={
          form.errors.note &&
          t('Keep this to {count} characters', { count: limits.note })
        }
      />
      <Notice message={outcome} />
      <Row>
        <LanguageSwitch reading={reading} />
      </Row>
    </Screen>
  );
};

export default RefusalStep;
