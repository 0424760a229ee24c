import { useNavigation } from '@react-navigation/native';
import { Notice, PillButton } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import { translateVoidReason } from '../../domain/tags/translate';

const LONGEST_SHOWN = 40;

const shortened = code =>
  code.length > LONGEST_SHOWN ? `${code.slice(0, LONGEST_SHOWN)}…` : code;

// A code that opened nothing, and what can be done about it.
const MissingItem = ({ result }) => {
  const navigation = useNavigation();
  const { shipmentId, code, downloaded, closed, voided, tag } = result;
  const open = (route, params) => () =>
    navigation.navigate(route, { shipmentId, ...params });

  if (voided) {
    return (
      <Notice
        tone="warning"
        title={t('{tag} is void', { tag: voided.tagLabel })}
        message={translateVoidReason(voided.reason)}
        action={{ label: t('Tag tally'), onPress: open('TagTally') }}
      />
    );
  }
  if (!downloaded) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t('This shipment’s items are not on this phone yet')}
        action={{ label: t('Open shipment'), onPress: open('Shipment') }}
      />
    );
  }
  return (
    <>
      <Notice
        title={t('No item has {code}', {
          code: tag?.tagLabel ?? shortened(code),
        })}
        message={closed && t('This shipment is closed.')}
      />
      {!closed && (
        <PillButton
          label={t('Add item with this tag')}
          onPress={open('ItemEditor', { scanned: code })}
        />
      )}
    </>
  );
};

// A bare number may be on the stickers of several rolls.
const ScanResult = ({ result }) => {
  const navigation = useNavigation();
  const { shipmentId, item, otherItems = [] } = result;
  return (
    <>
      {!item && <MissingItem result={result} />}
      {[...(item ? [item] : []), ...otherItems].map(
        ({ id: itemId, tagLabel, name }) => (
          <PillButton
            key={itemId}
            variant="outline"
            label={t('Open {tag} {name}', {
              tag: tagLabel,
              name: shortened(translateItemName(name)),
            })}
            onPress={() =>
              navigation.navigate('ItemEditor', { shipmentId, itemId })
            }
          />
        ),
      )}
    </>
  );
};

export default ScanResult;
