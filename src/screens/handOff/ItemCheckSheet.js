import { useNavigation } from '@react-navigation/native';
import { AppText, Card, PillFooter, Row, Sheet } from '../../components';
import { lineWords, nameWithTag } from '../../domain/custody/checkOff/wording';
import { isHere } from '../../domain/custody/line';
import { t } from '../../domain/language';
import { checkItem } from '../../store/actions/handOffs';
import { useChecked, useCheckOff, useCheckOffJob } from '../../store/handOffs';
import DamageNote from '../history/DamageNote';
import EarlierDamage from './EarlierDamage';
import LineMark from './LineMark';
import MissingFacts from './MissingFacts';

const ItemCheckSheet = ({ itemId, onClose }) => {
  const navigation = useNavigation();
  const { workspace, handOff, place } = useCheckOff();
  const job = useCheckOffJob();
  const line = useChecked(checkOff => checkOff.line(itemId));
  if (!line) {
    return null;
  }
  const { item, findings } = line;
  const openHistory = () => {
    onClose();
    navigation.navigate('ItemHistory', { shipmentId: item.shipmentId, itemId });
  };
  const markHere = () =>
    checkItem(workspace, handOff, {
      itemId,
      result: 'present',
      place: place(),
    }).then(onClose);

  return (
    <Sheet
      visible
      title={nameWithTag(item)}
      onClose={onClose}
      footer={
        <PillFooter
          secondary={{ label: t('History'), onPress: openHistory }}
          primary={
            isHere(line)
              ? { label: t('Done'), onPress: onClose }
              : { label: t('It’s here'), onPress: markHere }
          }
        />
      }
    >
      <Row>
        <LineMark line={line} />
        <AppText variant="strong">{lineWords(line)}</AppText>
      </Row>
      {(line.result === null || line.shortBy > 0) && (
        <MissingFacts itemId={itemId} />
      )}
      {findings.length > 0 && (
        <Card title={t('New at this hand-off')}>
          {findings.map(damage => (
            <DamageNote key={damage.id} job={job} damage={damage} />
          ))}
        </Card>
      )}
      {isHere(line) && <EarlierDamage itemId={itemId} />}
    </Sheet>
  );
};

export default ItemCheckSheet;
