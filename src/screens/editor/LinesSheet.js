import {
  AppText,
  ChipGroup,
  PillButton,
  Row,
  Sheet,
  Stepper,
} from '../../components';
import { t } from '../../domain/language';

const options = [1, 2, 3, 4, 5, 6, 8, 10].map(count => ({
  value: count,
  label: `×${count}`,
}));

const LinesSheet = ({ visible, value, onChange, onClose }) => (
  <Sheet
    visible={visible}
    title={t('How many, with a tag each?')}
    onClose={onClose}
    footer={<PillButton label={t('Done')} onPress={onClose} />}
  >
    <AppText>
      {t(
        'List several of these at once, each with its own tag. Photos, serial and notes go on the first.',
      )}
    </AppText>
    <ChipGroup
      options={options}
      value={value}
      onChange={count => {
        onChange(count);
        onClose();
      }}
    />
    <Row spread>
      <AppText variant="strong">{t('Another number')}</AppText>
      <Stepper label={t('Lines')} value={value} onChange={onChange} />
    </Row>
  </Sheet>
);

export default LinesSheet;
