import { useNavigation } from '@react-navigation/native';
import { Notice, PillButton } from '../../components';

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
        title={`${voided.tagLabel} is void`}
        message={voided.reason}
        action={{ label: 'Tag tally', onPress: open('TagTally') }}
      />
    );
  }
  if (!downloaded) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title="This shipment’s items are not on this phone yet"
        action={{ label: 'Open shipment', onPress: open('Shipment') }}
      />
    );
  }
  return (
    <>
      <Notice
        title={`No item has ${tag?.tagLabel ?? shortened(code)}`}
        message={closed && 'This shipment is closed.'}
      />
      {!closed && (
        <PillButton
          label="Add item with this tag"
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
            label={`Open ${tagLabel} ${shortened(name)}`}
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
